import type { postRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const postHandlers: Partial<Handlers<typeof postRoutes>> = {};
