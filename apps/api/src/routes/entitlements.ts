import type { entitlementRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const entitlementHandlers: Partial<Handlers<typeof entitlementRoutes>> = {};
