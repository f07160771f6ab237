import type { Proposal, proposalRoutes } from "@isego/contract";
import type { Call, Handlers } from "../call";
import { add, find, type ProposalRow } from "../state";
import { authorView, pageOf } from "../views";

function proposalView({ viewer }: Call, { votes, ...proposal }: ProposalRow): Proposal {
  const cast = [...votes.values()];
  const tally = proposal.options.map((_, index) => cast.filter((vote) => vote === index).length);
  return {
    ...proposal,
    author: authorView(proposal.author),
    state: "open",
    myVote: votes.get(viewer) ?? null,
    tally: votes.has(viewer) ? tally : null,
  };
}

export const proposals: Handlers<typeof proposalRoutes> = {
  listProposals(call, { id, ...page }) {
    const rows = call.state.proposals.filter(({ spaceId }) => spaceId === id);
    return pageOf(
      rows.map((row) => proposalView(call, row)),
      page,
    );
  },
  createProposal(call, { id, title, body, options, closesAt }) {
    const fields = { spaceId: find(call.state.spaces, id).id, title, body, options, closesAt };
    const proposal = add(call.state.proposals, {
      ...fields,
      author: call.viewer,
      votes: new Map(),
    });
    return proposalView(call, proposal);
  },
  getProposal: (call, { id }) => proposalView(call, find(call.state.proposals, id)),
  voteOnProposal(call, { id, optionIndex }) {
    const proposal = find(call.state.proposals, id);
    proposal.votes.set(call.viewer, optionIndex);
    return proposalView(call, proposal);
  },
};
