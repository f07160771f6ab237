import { storeNames } from "@isego/contract";
import type { ReceiptVerifier, Stores } from "@isego/services";
import { createAppStore } from "./app-store";
import { appleRootCertificate } from "./app-store-root";
import { createGooglePlay } from "./google-play";
import { hasAppStore, hasGooglePlay, type StoreSettings } from "./store-settings";

// A claim makes up to two requests, besides Google's hourly one for an access token, and the app's
// timeout is 15 seconds.
const REQUEST_TIMEOUT_MS = 6000;

/** The stores that the operator has set up. */
export function createStores(settings: StoreSettings, send: typeof fetch): Stores {
  const sendInTime: typeof fetch = (url, request) =>
    send(url, { ...request, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const verifiers = new Map<string, ReceiptVerifier>();

  if (hasAppStore(settings)) {
    const account = {
      bundleId: settings.APP_STORE_BUNDLE_ID,
      appAppleId: settings.APP_STORE_APPLE_ID,
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_KEY_FILE,
      rootCertificate: appleRootCertificate,
    };
    verifiers.set(storeNames.ios, createAppStore(account, sendInTime));
  }

  if (hasGooglePlay(settings)) {
    const account = { packageName: settings.GOOGLE_PLAY_PACKAGE, ...settings.GOOGLE_PLAY_KEY_FILE };
    verifiers.set(storeNames.android, createGooglePlay(account, sendInTime));
  }

  return { verifiers, sandboxMemberIds: settings.SANDBOX_MEMBER_IDS };
}
