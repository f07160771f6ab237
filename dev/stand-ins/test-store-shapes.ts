import { products } from "@isego/contract";
import { z } from "zod";

// What the test store and its `Billing` say to each other. The app bundles this file.

export const TEST_STORE = "test";

/** How the store treats a member, until it is told otherwise. */
export const storeOutcomes = ["succeed", "cancel", "fail", "pending", "stall"] as const;
export type StoreOutcome = (typeof storeOutcomes)[number];

/** What can happen to a member's purchases after they were made. */
export const storeEvents = ["approve", "stop_renewing", "expire", "refund"] as const;
export type StoreEvent = (typeof storeEvents)[number];

export const saleStates = ["pending", "paid", "refunded"] as const;

export const sale = z.object({
  storeTransactionId: z.string(),
  product: z.enum(products),
  state: z.enum(saleStates),
  active: z.boolean(),
  expiresAt: z.string().nullable(),
  willRenew: z.boolean(),
  finished: z.boolean(),
  proof: z.object({ store: z.string(), receipt: z.string() }),
});
export type Sale = z.infer<typeof sale>;

export const storeAccount = z.object({ outcome: z.enum(storeOutcomes), sales: z.array(sale) });
export type StoreAccount = z.infer<typeof storeAccount>;
