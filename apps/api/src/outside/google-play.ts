import { products, type Product } from "@isego/contract";
import type { ReceiptVerifier, VerifiedPurchase } from "@isego/services";
import { JWT } from "google-auth-library";
import { z } from "zod";
import { readLifetime, readSubscription } from "./google-play-answers";
import { StoreStatusError } from "./store-status-error";

interface GooglePlayAccount {
  packageName: string;
  /** The service account's address and private key. */
  email: string;
  key: string;
}

const APPLICATIONS = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications";
const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** A token that is malformed, of another app, unknown, or long expired. */
const DISOWNING_STATUSES = [400, 404, 410];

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

  async function ask(product: Product, token: string): Promise<VerifiedPurchase | null> {
    const { name, read } = resources[product];
    const response = await send(
      `${APPLICATIONS}/${packageName}/purchases/${name}/tokens/${encodeURIComponent(token)}`,
      { headers: await auth.getRequestHeaders() },
    );
    const body = await response.text();
    if (DISOWNING_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new StoreStatusError(response.status);
    const purchase = read(JSON.parse(body));
    return purchase && { ...purchase, product, storeTransactionId: token };
  }

  return {
    async verify(receipt) {
      const parts = receiptParts.safeParse(receipt.split(":"));
      return parts.success ? ask(...parts.data) : null;
    },
    lookUp: ({ product, storeTransactionId }) => ask(product, storeTransactionId),
  };
}
