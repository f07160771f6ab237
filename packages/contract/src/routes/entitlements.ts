import { z } from "zod";
import { defineRoutes } from "../route";
import { instant } from "../shapes";

/** These are also the product ids in both stores. */
export const products = ["yearly", "lifetime"] as const;
export type Product = (typeof products)[number];

export const storeNames = { ios: "app_store", android: "google_play" } as const;

const purchaseProof = z.object({
  store: z
    .string()
    .max(40)
    .meta({ description: Object.values(storeNames).join(" or ") }),
  receipt: z.string().min(1).meta({
    description: "The App Store's signed transaction, or Google Play's `product:purchaseToken`",
  }),
});
export type PurchaseProof = z.infer<typeof purchaseProof>;

const entitlement = z
  .object({
    product: z.enum(products).nullable(),
    active: z.boolean(),
    expiresAt: instant.nullable(),
    storeTransactionId: z.string().nullable(),
    /** True also beside lifetime, while an earlier subscription has yet to be cancelled. */
    willRenew: z.boolean().nullable(),
  })
  .meta({ id: "Entitlement" });
export type Entitlement = z.infer<typeof entitlement>;

export const entitlementRoutes = defineRoutes({
  getEntitlement: {
    method: "get",
    path: "/me/entitlement",
    summary: "The purchase that makes the caller a Citizen, or else one that did",
    access: "signedIn",
    response: entitlement,
  },
  claimEntitlement: {
    method: "post",
    path: "/me/entitlement",
    summary: "Hand in a store's proof of purchase",
    access: "sworn",
    body: purchaseProof,
    response: entitlement,
  },
});
