export { claimEntitlement } from "./claim-entitlement";
export { getEntitlement } from "./get-entitlement";
export { recheckEntitlements } from "./recheck-entitlements";
