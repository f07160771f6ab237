import { proposals, proposalVotes } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Job } from "../core";
import { deadlineJob } from "../core/deadline-job";
import { notify } from "../notifications/notify";

/** Tells the voters and the author the result. */
export const closeProposals: Job = deadlineJob({
  name: "close proposals",
  table: proposals,
  waiting: eq(proposals.state, "open"),
  deadline: proposals.closesAt,
  async settle(tx, { id, authorId }, now) {
    await tx.update(proposals).set({ state: "closed" }).where(eq(proposals.id, id));
    const votes = await tx
      .select({ memberId: proposalVotes.memberId })
      .from(proposalVotes)
      .where(eq(proposalVotes.proposalId, id));
    const told = [authorId, ...votes.map((vote) => vote.memberId)];
    await notify(tx, told, { kind: "proposal_result", proposalId: id }, now);
  },
});
