import { proposals, proposalVotes, transaction } from "@isego/database";
import { and, eq, lte, notInArray, type SQL } from "drizzle-orm";
import { dueRowsJob, type Job } from "../core/job";
import { notify } from "../notifications/notify";

const BATCH = 100;

const isDue = (now: Date): SQL | undefined =>
  and(eq(proposals.state, "open"), lte(proposals.closesAt, now));

/** Tells the voters and the author the result, once the deadline has passed. */
export const closeProposals: Job = dueRowsJob({
  name: "close proposals",

  findDue: ({ db, clock }, tried) =>
    db
      .select({ id: proposals.id })
      .from(proposals)
      .where(and(isDue(clock.now()), notInArray(proposals.id, tried)))
      .orderBy(proposals.closesAt)
      .limit(BATCH),

  advance: ({ db, clock }, id) =>
    transaction(db, async (tx) => {
      const now = clock.now();
      const [proposal] = await tx
        .select({ authorId: proposals.authorId })
        .from(proposals)
        .where(and(eq(proposals.id, id), isDue(now)))
        .for("no key update", { skipLocked: true });
      if (!proposal) return;

      await tx.update(proposals).set({ state: "closed" }).where(eq(proposals.id, id));
      const votes = await tx
        .select({ memberId: proposalVotes.memberId })
        .from(proposalVotes)
        .where(eq(proposalVotes.proposalId, id));
      const told = [proposal.authorId, ...votes.map((vote) => vote.memberId)];
      await notify(tx, told, { kind: "proposal_result", proposalId: id }, now);
    }),
});
