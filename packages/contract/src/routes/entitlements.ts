import { z } from "zod";
import { defineRoutes } from "../route";
import { instant } from "../shapes";

export const products = ["yearly", "lifetime"] as const;
export type Product = (typeof products)[number];

const entitlement = z
  .object({
    product: z.enum(products).nullable(),
    active: z.boolean(),
    expiresAt: instant.nullable(),
    storeTransactionId: z.string().nullable(),
    willRenew: z.boolean().nullable(),
  })
  .meta({ id: "Entitlement" });
export type Entitlement = z.infer<typeof entitlement>;

export const entitlementRoutes = defineRoutes({
  getEntitlement: {
    method: "get",
    path: "/me/entitlement",
    summary: "The purchase that makes the caller a Citizen",
    access: "signedIn",
    response: entitlement,
  },
  claimEntitlement: {
    method: "post",
    path: "/me/entitlement",
    summary: "Hand in a store's proof of purchase",
    access: "sworn",
    body: z.object({ store: z.string().max(40), receipt: z.string().min(1) }),
    response: entitlement,
  },
});
