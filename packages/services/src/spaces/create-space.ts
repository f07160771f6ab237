import { Refusal, samenessKey, type CheckedInput, type Space } from "@isego/contract";
import { spaces, transaction } from "@isego/database";
import type { Call } from "../core";
import { digest } from "../core/digest";
import { earlierIn } from "../core/idempotency";
import { lockMembers } from "../core/lock-members";
import { spendQuota } from "../quotas";
import { getSpace } from "./get-space";
import { addMembership } from "./join-space";
import { spaceTerms } from "./space-terms";

const findEarlier = earlierIn(spaces, spaces.creatorId);

export async function createSpace(call: Call, input: CheckedInput<"createSpace">): Promise<Space> {
  const { db, clock, viewer } = call;
  const now = clock.now();

  const space = await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const earlierId = await findEarlier(tx, viewer.id, input.idempotencyKey);
    if (earlierId) return { id: earlierId };

    await spendQuota(tx, "spaces", viewer.id, now);
    const [added] = await tx
      .insert(spaces)
      .values({
        ...input,
        nameKey: digest(samenessKey(input.name)),
        searchTerms: spaceTerms(input),
        creatorId: viewer.id,
        createdAt: now,
      })
      .onConflictDoNothing({ target: spaces.nameKey })
      .returning({ id: spaces.id });
    if (!added) throw new Refusal("name_taken");

    await addMembership(tx, { memberId: viewer.id, spaceId: added.id, createdAt: now });
    return added;
  });
  return getSpace(call, space);
}
