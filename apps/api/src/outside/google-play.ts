import { products, type Product } from "@isego/contract";
import type { ReceiptVerifier, VerifiedPurchase } from "@isego/services";
import { JWT } from "google-auth-library";
import { z } from "zod";
import { isRefundedOrder, readLifetime, readSubscription } from "./google-play-answers";
import { StoreStatusError } from "./store-status-error";

interface GooglePlayAccount {
  packageName: string;
  /** The service account's address and private key. */
  email: string;
  key: string;
}

const APPLICATIONS = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications";
const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** For a token or order id that is malformed, of another app, unknown, or long expired. */
const NOT_FOUND_STATUSES = [400, 404, 410];

const resources = {
  yearly: { name: "subscriptionsv2", read: readSubscription },
  lifetime: { name: "productsv2", read: readLifetime },
};

// The token goes into a path, where one of dots alone would name another resource.
const receiptParts = z.tuple([z.enum(products), z.string().regex(/^(?!\.)[!-~]{1,2000}$/)]);

export function createGooglePlay(
  { packageName, email, key }: GooglePlayAccount,
  send: typeof fetch,
): ReceiptVerifier {
  const auth = new JWT({
    email,
    key,
    scopes: SCOPE,
    // A buyer is waiting, and both the app and the daily check try again by themselves.
    transporterOptions: { fetchImplementation: send, retryConfig: { retry: 0 } },
  });

  /** The JSON body of the app's resource at `path`, or null if Google Play has no such resource. */
  async function fetchResource(path: string): Promise<unknown> {
    const response = await send(`${APPLICATIONS}/${packageName}/${path}`, {
      headers: await auth.getRequestHeaders(),
    });
    const body = await response.text();
    if (NOT_FOUND_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new StoreStatusError(response.status);
    return JSON.parse(body);
  }

  async function isRefunded(orderId: string): Promise<boolean> {
    // `fields` keeps the buyer's address out of the response.
    const body = await fetchResource(`orders/${encodeURIComponent(orderId)}?fields=state`);
    return body !== null && isRefundedOrder(body);
  }

  async function fetchPurchase(product: Product, token: string): Promise<VerifiedPurchase | null> {
    const { name, read } = resources[product];
    const body = await fetchResource(`purchases/${name}/tokens/${encodeURIComponent(token)}`);
    const playPurchase = body === null ? null : read(body);
    if (!playPurchase) return null;

    // A refund that doesn't revoke the purchase leaves its state unchanged. Only the order shows it.
    const { orderId, ...purchase } = playPurchase;
    if (purchase.active && orderId) purchase.active = !(await isRefunded(orderId));
    return { ...purchase, product, storeTransactionId: token };
  }

  return {
    async verify(receipt) {
      const parts = receiptParts.safeParse(receipt.split(":"));
      return parts.success ? fetchPurchase(...parts.data) : null;
    },
    lookUp: ({ product, storeTransactionId }) => fetchPurchase(product, storeTransactionId),
  };
}
