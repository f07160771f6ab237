import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";
import { products } from "@isego/contract";
import type { PurchaseKey, ReceiptVerifier, VerifiedPurchase } from "@isego/services";
import { Response } from "node-fetch";
import { StoreStatusError } from "./store-status-error";

export interface AppStoreAccount {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
}

// The library checks no signature at all in its other environments.
const hosts = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

function nullIfUnknown(error: unknown): null {
  if (!(error instanceof APIException)) throw error;
  if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return null;
  throw new StoreStatusError(error.httpStatusCode);
}

/** The App Store's production side or its sandbox. Each disowns the other's receipts. */
export function appStoreEnvironment(
  environment: keyof typeof hosts,
  { bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificate }: AppStoreAccount,
  send: typeof fetch,
): ReceiptVerifier {
  // The library's own requests have no time limit.
  class Client extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | undefined,
      headers: Record<string, string>,
    ): Promise<Response> {
      const answer = await send(`${hosts[environment]}${path}?${query}`, { method, body, headers });
      return new Response(await answer.text(), { status: answer.status });
    }
  }
  const client = new Client(privateKey, keyId, issuerId, bundleId, environment);

  // No revocation look-ups: a receipt only names a purchase, and Apple's API says what it is worth.
  const signed = new SignedDataVerifier(
    [rootCertificate],
    false,
    environment,
    bundleId,
    appAppleId,
  );

  function toKey(transaction: JWSTransactionDecodedPayload): PurchaseKey | null {
    const product = products.find((id) => id === transaction.productId);
    const storeTransactionId = transaction.originalTransactionId;
    if (!product || !storeTransactionId) return null;
    return { storeTransactionId, product, sandbox: environment === Environment.SANDBOX };
  }

  async function readTransaction(signedTransaction: string): Promise<VerifiedPurchase | null> {
    const transaction = await signed.verifyAndDecodeTransaction(signedTransaction);
    const key = toKey(transaction);
    if (!key) return null;
    return {
      ...key,
      active: transaction.revocationDate === undefined,
      expiresAt: transaction.expiresDate ? new Date(transaction.expiresDate) : null,
      willRenew: false,
      buyerId: transaction.appAccountToken,
    };
  }

  async function readLifetime(id: string): Promise<VerifiedPurchase | null> {
    const { signedTransactionInfo } = await client.getTransactionInfo(id);
    return signedTransactionInfo ? readTransaction(signedTransactionInfo) : null;
  }

  async function readSubscription(id: string): Promise<VerifiedPurchase | null> {
    const { data = [] } = await client.getAllSubscriptionStatuses(id);
    const latest = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

    const purchase = await readTransaction(latest.signedTransactionInfo);
    if (!purchase?.expiresAt) return null;

    const renewal = await signed.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
    const graceEnd = inGrace ? renewal.gracePeriodExpiresDate : undefined;
    return {
      ...purchase,
      active: purchase.active && (latest.status === Status.ACTIVE || inGrace),
      expiresAt: new Date(graceEnd ?? purchase.expiresAt),
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  }

  function lookUp({ product, storeTransactionId }: PurchaseKey): Promise<VerifiedPurchase | null> {
    const read = product === "yearly" ? readSubscription : readLifetime;
    return read(storeTransactionId).catch(nullIfUnknown);
  }

  return {
    lookUp,
    // A receipt that was signed before a refund still verifies, so Apple is asked all the same.
    async verify(receipt) {
      const key = await signed.verifyAndDecodeTransaction(receipt).then(toKey, () => null);
      return key && lookUp(key);
    },
  };
}
