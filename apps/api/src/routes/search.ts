import type { searchRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const searchHandlers: Partial<Handlers<typeof searchRoutes>> = {};
