import { invalidInput, Refusal, type CheckedInput, type Proposal } from "@isego/contract";
import { prepared, proposals, proposalVotes, transaction, type Transaction } from "@isego/database";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { param } from "../core/sql";
import { getProposal, isOpenAt } from "./get-proposals";

const lockProposal = prepared((db) =>
  db
    .select({ open: isOpenAt(param.now), options: proposals.options })
    .from(proposals)
    .where(eq(proposals.id, param.id))
    .for("no key update"),
);

/** Adds a member's votes to the tallies of the chosen Proposals, or takes them out. */
async function moveTallies(
  tx: Transaction,
  memberId: string,
  chosen: SQL,
  by: 1 | -1,
): Promise<void> {
  // PostgreSQL counts an array's places from 1.
  await tx.execute(sql`
    update proposals set tally[option_index + 1] = tally[option_index + 1] + ${by}
    from proposal_votes
    where proposal_id = proposals.id and ${and(eq(proposalVotes.memberId, memberId), chosen)}`);
}

export async function voteOnProposal(
  call: Call,
  { id, optionIndex }: CheckedInput<"voteOnProposal">,
): Promise<Proposal> {
  const { db, clock, viewer } = call;
  const now = clock.now();

  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const [proposal] = await lockProposal(tx, { id, now });
    if (!proposal) throw new Refusal("not_found");
    if (!proposal.open) throw new Refusal("closed", {}, "Voting on this Proposal has ended.");
    if (optionIndex >= proposal.options.length) throw invalidInput({ optionIndex: "out_of_range" });

    const vote = { optionIndex, updatedAt: now };
    await moveTallies(tx, viewer.id, eq(proposals.id, id), -1);
    await tx
      .insert(proposalVotes)
      .values({ proposalId: id, memberId: viewer.id, ...vote })
      .onConflictDoUpdate({
        target: [proposalVotes.proposalId, proposalVotes.memberId],
        set: vote,
      });
    await moveTallies(tx, viewer.id, eq(proposals.id, id), 1);
  });
  return getProposal(call, { id });
}

/** For a member about to be deleted, whose votes go with them. A closed tally stands. */
export function uncountOpenVotes(tx: Transaction, memberId: string, now: Date): Promise<void> {
  return moveTallies(tx, memberId, isOpenAt(now), -1);
}
