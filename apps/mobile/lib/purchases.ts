import { Refusal, type ApiClient, type Product } from "@isego/contract";
import { StoreError, type Billing, type StoreProduct, type StorePurchase } from "../device/billing";

const STORE_TIMEOUT_MS = 15_000;

/** The two sides of a purchase: the store takes the money, and our server sets the tier. */
export interface Checkout {
  billing: Billing;
  api: Pick<ApiClient, "claimEntitlement">;
}

/** `undelivered` is paid for but has not reached the server. `sendUnfinished` sends it again. */
export type BuyOutcome = "granted" | "undelivered" | "pending" | "cancelled";

const ignore = (): void => undefined;

export function loadProducts(billing: Billing): Promise<StoreProduct[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreError("slow")), STORE_TIMEOUT_MS);
    void billing
      .getProducts()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** A buyer may spend minutes in the store's own sheet, so the time limit is on a call before it. */
async function requireStoreAnswers(billing: Billing): Promise<void> {
  await loadProducts(billing);
}

/** Tells whether the member is now a Citizen. */
async function deliver({ billing, api }: Checkout, purchase: StorePurchase): Promise<boolean> {
  const { active } = await api.claimEntitlement(purchase.proof);
  // If this fails the purchase stays unfinished, and is harmlessly delivered again.
  billing.finish(purchase).catch(ignore);
  return active;
}

/** One purchase that is refused holds up no other. Its error counts only if none is granted. */
async function deliverAll(checkout: Checkout, purchases: StorePurchase[]): Promise<boolean> {
  const results = await Promise.allSettled(purchases.map((each) => deliver(checkout, each)));
  if (results.some((result) => result.status === "fulfilled" && result.value)) return true;
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
  return false;
}

function refusesProof(error: unknown): boolean {
  return error instanceof Refusal && ["invalid_receipt", "receipt_in_use"].includes(error.code);
}

/** Rejects with a `StoreError`, or with the server's `Refusal` of the proof. */
export async function buy(checkout: Checkout, product: Product): Promise<BuyOutcome> {
  await requireStoreAnswers(checkout.billing);
  const result = await checkout.billing.purchase(product);
  if (result.outcome !== "purchased") return result.outcome;

  try {
    if (await deliver(checkout, result.purchase)) return "granted";
  } catch (error) {
    if (refusesProof(error)) throw error;
    return "undelivered";
  }
  throw new StoreError("refused");
}

/** Tells whether the store account owns anything that makes the member a Citizen. */
export async function restorePurchases(checkout: Checkout): Promise<boolean> {
  await requireStoreAnswers(checkout.billing);
  return deliverAll(checkout, await checkout.billing.restore());
}

/**
 * Sends what was paid for but never reached the server, and tells whether any was granted.
 * It never rejects: what fails stays with the store for the next time.
 */
export function sendUnfinished(checkout: Checkout): Promise<boolean> {
  return checkout.billing
    .getUnfinished()
    .then((purchases) => deliverAll(checkout, purchases))
    .catch(() => false);
}

/**
 * Connects the store for a signed-in member, and sends what is unfinished, now and whenever more
 * is paid for. Call the returned function at sign-out.
 */
export function watchPurchases(
  checkout: Checkout,
  memberId: string,
  onGranted: () => void,
): () => void {
  async function send(): Promise<void> {
    if (await sendUnfinished(checkout)) onGranted();
  }
  const disconnect = checkout.billing.connect(memberId, () => void send());
  void send();
  return disconnect;
}
