import type { reportRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const reportHandlers: Partial<Handlers<typeof reportRoutes>> = {};
