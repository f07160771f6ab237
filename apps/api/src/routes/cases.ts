import type { caseRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const caseHandlers: Partial<Handlers<typeof caseRoutes>> = {};
