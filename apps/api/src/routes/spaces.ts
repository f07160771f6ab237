import type { spaceRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const spaceHandlers: Partial<Handlers<typeof spaceRoutes>> = {};
