import { invalidInput, proposalRules, type CheckedInput, type Proposal } from "@isego/contract";
import { onlyRow, proposals, transaction } from "@isego/database";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { Call } from "../core";
import { earlierIn } from "../core/idempotency";
import { lockMembers } from "../core/lock-members";
import { spendQuota } from "../quotas";
import { requireMembership } from "../spaces/get-space";
import { getProposal } from "./get-proposals";

const findEarlier = earlierIn(proposals, proposals.authorId);

function requireFairDeadline(closesAt: Date, now: Date): void {
  // To the nearest minute, so that "in one hour" still holds when the call arrives.
  const hours = differenceInMinutes(closesAt, now, { roundingMethod: "round" }) / 60;
  if (hours < proposalRules.minHours || hours > proposalRules.maxDays * 24) {
    throw invalidInput({ closesAt: "out_of_range" });
  }
}

export async function createProposal(
  call: Call,
  { id: spaceId, ...input }: CheckedInput<"createProposal">,
): Promise<Proposal> {
  const { db, clock, viewer } = call;
  const now = clock.now();
  const closesAt = new Date(input.closesAt);

  const proposal = await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const earlierId = await findEarlier(tx, viewer.id, input.idempotencyKey);
    if (earlierId) return { id: earlierId };

    await requireMembership(tx, viewer.id, spaceId);
    requireFairDeadline(closesAt, now);
    await spendQuota(tx, "proposals", viewer.id, now);
    const tally = input.options.map(() => 0);
    const added = await tx
      .insert(proposals)
      .values({ ...input, spaceId, authorId: viewer.id, tally, closesAt, createdAt: now })
      .returning({ id: proposals.id });
    return onlyRow(added);
  });
  return getProposal(call, proposal);
}
