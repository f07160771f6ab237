import type { commentRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const commentHandlers: Partial<Handlers<typeof commentRoutes>> = {};
