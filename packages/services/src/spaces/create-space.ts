import { hash } from "node:crypto";
import { Refusal, samenessKey, type CheckedInput, type Space } from "@isego/contract";
import { prepared, spaces, transaction } from "@isego/database";
import { and, eq, sql } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { param } from "../core/sql";
import { spendQuota } from "../quotas";
import { getSpace } from "./get-space";
import { addMembership } from "./join-space";
import { spaceTerms } from "./space-terms";

const findEarlier = prepared((db) =>
  db
    .select({ id: spaces.id })
    .from(spaces)
    .where(
      and(eq(spaces.creatorId, param.viewerId), eq(spaces.idempotencyKey, sql.placeholder("key"))),
    ),
);

export async function createSpace(call: Call, input: CheckedInput<"createSpace">): Promise<Space> {
  const { db, clock, viewer } = call;
  const now = clock.now();

  const space = await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const [earlier] = await findEarlier(tx, { viewerId: viewer.id, key: input.idempotencyKey });
    if (earlier) return earlier;

    await spendQuota(tx, "spaces", viewer.id, now);
    const [added] = await tx
      .insert(spaces)
      .values({
        ...input,
        nameKey: hash("sha256", samenessKey(input.name), "base64url"),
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
