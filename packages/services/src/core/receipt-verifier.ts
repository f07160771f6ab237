import type { Product } from "@isego/contract";

/** A purchase as its store now describes it. */
export interface VerifiedPurchase {
  storeTransactionId: string;
  product: Product;
  active: boolean;
  expiresAt: Date | null;
}

export interface ReceiptVerifier {
  /** Null when the store disowns the receipt. Rejects when the store can't be asked. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

export interface Stores {
  /** By the store's name. A store that has no verifier is refused. */
  verifiers: ReadonlyMap<string, ReceiptVerifier>;
}
