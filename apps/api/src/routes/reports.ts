import type { reportRoutes } from "@isego/contract";
import { createReport, listMyReports } from "@isego/services/reports";
import type { Handlers } from "../http/bind-routes";

export const reportHandlers: Handlers<typeof reportRoutes> = { createReport, listMyReports };
