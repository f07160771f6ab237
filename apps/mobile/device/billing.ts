import type { Product, PurchaseProof } from "@isego/contract";

export interface StoreProduct {
  id: Product;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

/** What the phone's store says of a purchase. The server believes none of it but the proof. */
export interface StorePurchase {
  product: Product;
  active: boolean;
  /** Null for lifetime, and on Google Play, which tells only the server. */
  expiresAt: string | null;
  storeTransactionId: string;
  proof: PurchaseProof;
}

/** `pending` waits for a parent's approval or a slow payment, and may never go through. */
export type PurchaseResult =
  { outcome: "purchased"; purchase: StorePurchase } | { outcome: "cancelled" | "pending" };

/** The store did not answer in time, or it refused. */
export class StoreError extends Error {
  override readonly name = "StoreError";
  readonly reason: "slow" | "refused";

  constructor(reason: StoreError["reason"], options?: ErrorOptions) {
    super(`The store call failed: ${reason}`, options);
    this.reason = reason;
  }
}

/** The phone's store. A call that fails rejects with a `StoreError`. */
export interface Billing {
  /**
   * Binds purchases to this member until the returned function is called. `onUnfinished` tells of
   * a purchase that was paid for outside `purchase`, such as one that a parent approved later.
   */
  connect(memberId: string, onUnfinished: () => void): () => void;
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: Product): Promise<PurchaseResult>;
  /** What the store account owns. It may ask for a password, so call it only on a tap. */
  restore(): Promise<StorePurchase[]>;
  /** What was paid for and has not been through `finish`. */
  getUnfinished(): Promise<StorePurchase[]>;
  /** Tells the store that the purchase was delivered. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Opens the store's subscription page. */
  openManagement(): Promise<void>;
}
