import type { Product } from "@isego/contract";

/** What it takes to ask a store about a purchase. */
export interface PurchaseKey {
  /** The same through every renewal. */
  storeTransactionId: string;
  product: Product;
  /** Made in the store's sandbox, where nothing is paid. */
  sandbox: boolean;
}

/** A purchase as its store now describes it. */
export interface VerifiedPurchase extends PurchaseKey {
  active: boolean;
  /** Null for lifetime. During a grace period, the end of that. */
  expiresAt: Date | null;
  willRenew: boolean;
  /** The member whom the app named when buying. One made outside the app may name nobody. */
  buyerId?: string;
  /** The `storeTransactionId` of an earlier subscription that this one took over from. */
  replaces?: string;
}

/** Each call asks the store: null if it disowns the purchase, a rejection if it is away. */
export interface ReceiptVerifier {
  verify(receipt: string): Promise<VerifiedPurchase | null>;
  lookUp(key: PurchaseKey): Promise<VerifiedPurchase | null>;
}

export interface Stores {
  /** By the store's name. A store that has no verifier is refused. */
  verifiers: ReadonlyMap<string, ReceiptVerifier>;
  /** The only members whose sandbox purchases count: the stores' reviewers, and testers. */
  sandboxMemberIds?: readonly string[];
}
