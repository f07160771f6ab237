import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes, listOf } from "../route";
import { author, count, id, instant, memberText } from "../shapes";
import { samenessKey } from "../text/sameness-key";

export const proposalRules = { minOptions: 2, maxOptions: 6, minHours: 1, maxDays: 90 } as const;

const proposal = z
  .object({
    id,
    spaceId: id,
    author: author.nullable(),
    title: z.string(),
    body: z.string(),
    options: z.array(z.string()),
    closesAt: instant,
    state: z.enum(["open", "closed"]),
    myVote: count.nullable(),
    /** Votes for each option. Null until the viewer has voted or the Proposal has closed. */
    tally: z.array(count).nullable(),
    createdAt: instant,
  })
  .meta({ id: "Proposal" });
export type Proposal = z.infer<typeof proposal>;

const options = z
  .array(memberText(textRules.proposalOption))
  .min(proposalRules.minOptions)
  .max(proposalRules.maxOptions)
  .refine((all) => new Set(all.map(samenessKey)).size === all.length, "duplicate");

export const proposalRoutes = defineRoutes({
  listProposals: {
    ...listOf(proposal),
    path: "/spaces/:id/proposals",
    summary: "A Space's Proposals, newest first",
  },
  createProposal: {
    method: "post",
    path: "/spaces/:id/proposals",
    summary: "Put a Proposal to the vote",
    access: "citizen",
    body: z.object({
      title: memberText(textRules.proposalTitle),
      body: memberText(textRules.proposalBody).default(""),
      options,
      closesAt: z.iso.datetime({ offset: true }),
    }),
    idempotent: true,
    status: 201,
    response: proposal,
  },
  getProposal: {
    method: "get",
    path: "/proposals/:id",
    summary: "One Proposal",
    access: "sworn",
    response: proposal,
  },
  voteOnProposal: {
    method: "put",
    path: "/proposals/:id/vote",
    summary: "Cast or change a vote",
    access: "citizen",
    body: z.object({ optionIndex: count }),
    response: proposal,
  },
});
