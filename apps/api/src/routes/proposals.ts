import type { proposalRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const proposalHandlers: Partial<Handlers<typeof proposalRoutes>> = {};
