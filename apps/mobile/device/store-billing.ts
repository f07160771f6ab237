import { products, storeNames, type Product } from "@isego/contract";
import { AppState, Platform } from "react-native";
import {
  storeBillingModule,
  type NativePurchase,
  type StoreBillingModule,
} from "../modules/store-billing";
import { StoreError, type Billing, type StorePurchase } from "./billing";

let buyerId: string | undefined;

async function ask<Answer>(call: (store: StoreBillingModule) => Promise<Answer>): Promise<Answer> {
  if (!storeBillingModule) throw new StoreError("refused");
  try {
    return await call(storeBillingModule);
  } catch (cause) {
    throw new StoreError("refused", { cause });
  }
}

function toPurchase(product: Product, native: NativePurchase): StorePurchase {
  const store = Platform.OS === "ios" ? storeNames.ios : storeNames.android;
  return {
    product,
    active: native.active,
    expiresAt: native.expiresAt ? new Date(native.expiresAt).toISOString() : null,
    storeTransactionId: native.transactionId,
    proof: { store, receipt: native.receipt },
  };
}

/** Leaves out what a later version of the app may have sold. */
function toKnownPurchases(natives: NativePurchase[]): StorePurchase[] {
  return natives.flatMap((native) => {
    const product = products.find((id) => id === native.productId);
    return product ? [toPurchase(product, native)] : [];
  });
}

/** The App Store on iOS, and Google Play on Android. */
export const storeBilling: Billing = {
  connect(memberId, onUnfinished) {
    buyerId = memberId;
    const updates = storeBillingModule?.addListener("onUnfinished", onUnfinished);
    // Google Play may say nothing of a payment that went through while the app was away.
    const returns = AppState.addEventListener("change", (state) => {
      if (state === "active") onUnfinished();
    });
    return () => {
      buyerId = undefined;
      updates?.remove();
      returns.remove();
    };
  },
  getProducts: () =>
    ask((store) =>
      Promise.all(products.map(async (id) => ({ id, price: await store.getPrice(id) }))),
    ),
  async purchase(product) {
    const memberId = buyerId;
    if (!memberId) throw new StoreError("refused");
    const result = await ask((store) => store.purchase(product, memberId));
    if (result.outcome !== "purchased") return result;
    return { outcome: "purchased", purchase: toPurchase(product, result.purchase) };
  },
  restore: () => ask((store) => store.restore()).then(toKnownPurchases),
  getUnfinished: () => ask((store) => store.getUnfinished()).then(toKnownPurchases),
  finish: ({ storeTransactionId }) => ask((store) => store.finish(storeTransactionId)),
  openManagement: () => ask((store) => store.openManagement()),
};
