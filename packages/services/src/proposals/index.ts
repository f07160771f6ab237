export { closeProposals } from "./close-proposals";
export { createProposal } from "./create-proposal";
export { getProposal, listProposals } from "./get-proposals";
export { uncountOpenVotes, voteOnProposal } from "./vote";
