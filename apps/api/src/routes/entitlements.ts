import type { entitlementRoutes } from "@isego/contract";
import { claimEntitlement, getEntitlement } from "@isego/services/entitlements";
import type { Handlers } from "../http/bind-routes";

export const entitlementHandlers: Handlers<typeof entitlementRoutes> = {
  claimEntitlement,
  getEntitlement,
};
