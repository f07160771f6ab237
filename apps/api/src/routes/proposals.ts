import type { proposalRoutes } from "@isego/contract";
import {
  createProposal,
  getProposal,
  listProposals,
  voteOnProposal,
} from "@isego/services/proposals";
import type { Handlers } from "../http/bind-routes";

export const proposalHandlers: Handlers<typeof proposalRoutes> = {
  createProposal,
  getProposal,
  listProposals,
  voteOnProposal,
};
