import { Environment } from "@apple/app-store-server-library";
import type { ReceiptVerifier } from "@isego/services";
import { appStoreEnvironment, type AppStoreAccount } from "./app-store-environment";

/** App Review buys in the sandbox against the production server, so both sides are served. */
export function createAppStore(account: AppStoreAccount, send: typeof fetch): ReceiptVerifier {
  const production = appStoreEnvironment(Environment.PRODUCTION, account, send);
  const sandbox = appStoreEnvironment(Environment.SANDBOX, account, send);
  return {
    verify: async (receipt) => (await production.verify(receipt)) ?? sandbox.verify(receipt),
    lookUp: (key) => (key.sandbox ? sandbox : production).lookUp(key),
  };
}
