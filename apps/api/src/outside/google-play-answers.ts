import type { VerifiedPurchase } from "@isego/services";
import { z } from "zod";

interface PaidPurchase extends Omit<VerifiedPurchase, "storeTransactionId" | "product"> {
  /** The order that paid for it, or for a subscription's current period. Absent if there is none. */
  orderId?: string;
}

/** Null for a purchase of something else, or one that has not been paid for yet. */
export type PlayPurchase = PaidPurchase | null;

// A cancelled subscription runs to the end of what was paid for.
const ENTITLING_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

const buyer = z.object({ obfuscatedExternalAccountId: z.string().optional() });
const marker = z.object({}).optional();

const subscriptionPurchase = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
  externalAccountIdentifiers: buyer.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: buyer.optional() })
    .optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: marker,
});

const productPurchase = buyer.extend({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  productLineItem: z.array(z.object({ productId: z.string() })),
  orderId: z.string().optional(),
  testPurchaseContext: marker,
});

const order = z.object({ state: z.string() });

/** True after a full refund or a chargeback, and false for a partial or pending refund. */
export function isRefundedOrder(body: unknown): boolean {
  return order.parse(body).state === "REFUNDED";
}

export function readSubscription(answer: unknown): PlayPurchase {
  const { subscriptionState, ...purchase } = subscriptionPurchase.parse(answer);
  const yearly = purchase.lineItems.find(({ productId }) => productId === "yearly");
  const unpaid = subscriptionState.startsWith("SUBSCRIPTION_STATE_PENDING");
  if (!yearly?.expiryTime || unpaid) return null;

  // One that was taken up again inside Google Play names only the buyer of its forerunner.
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    active: ENTITLING_STATES.includes(subscriptionState),
    expiresAt: new Date(yearly.expiryTime),
    willRenew: yearly.autoRenewingPlan?.autoRenewEnabled ?? false,
    sandbox: purchase.testPurchase !== undefined,
    buyerId: account?.obfuscatedExternalAccountId,
    replaces: purchase.linkedPurchaseToken,
    orderId: yearly.latestSuccessfulOrderId,
  };
}

export function readLifetime(answer: unknown): PlayPurchase {
  const purchase = productPurchase.parse(answer);
  const { purchaseState } = purchase.purchaseStateContext;
  const isLifetime = purchase.productLineItem.some(({ productId }) => productId === "lifetime");
  if (!isLifetime || purchaseState === "PENDING") return null;
  return {
    active: purchaseState === "PURCHASED",
    expiresAt: null,
    willRenew: false,
    sandbox: purchase.testPurchaseContext !== undefined,
    buyerId: purchase.obfuscatedExternalAccountId,
    orderId: purchase.orderId,
  };
}
