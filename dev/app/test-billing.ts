import { StoreError, type Billing, type StoreProduct } from "@isego/mobile/device/billing";
import { sale, storeAccount, type StoreAccount } from "../stand-ins/test-store-shapes";

const PRODUCTS: StoreProduct[] = [
  { id: "yearly", price: "$24.99" },
  { id: "lifetime", price: "$99.99" },
];

const APPROVAL_POLL_MS = 1000;

/** The phone's side of the test store. It keeps nothing, so a reinstall loses nothing. */
export function createTestBilling(
  apiUrl: string,
  openUrl: (url: string) => Promise<unknown>,
): Billing {
  const storeUrl = `${apiUrl}/dev/store`;
  let onUnfinished: (() => void) | undefined;
  let poll: ReturnType<typeof setTimeout> | undefined;

  // A screen's effects run before those of the layout that connects, so calls wait for a member.
  let announce: (memberId: string) => void;
  let member = new Promise<string>((resolve) => (announce = resolve));

  async function send(path: string, body?: object): Promise<Response> {
    const post = { method: "POST", headers: { "Content-Type": "application/json" } };
    const response = await fetch(
      `${storeUrl}/${path}`,
      body && { ...post, body: JSON.stringify(body) },
    ).catch(() => null);
    if (!response?.ok) throw new StoreError("refused");
    return response;
  }

  async function readAccount(): Promise<StoreAccount> {
    const response = await send(await member);
    const account = storeAccount.parse(await response.json());
    return account.outcome === "stall" ? new Promise(() => undefined) : account;
  }

  /** Has the app look again shortly, in place of the event that a real store sends. */
  function awaitApproval(): void {
    clearTimeout(poll);
    poll = setTimeout(() => onUnfinished?.(), APPROVAL_POLL_MS);
  }

  return {
    connect(memberId, listener) {
      announce(memberId);
      member = Promise.resolve(memberId);
      onUnfinished = listener;
      return () => {
        onUnfinished = undefined;
      };
    },
    async getProducts() {
      await readAccount();
      return PRODUCTS;
    },
    async purchase(product) {
      const { outcome } = await readAccount();
      if (outcome === "fail") throw new StoreError("refused");
      if (outcome === "cancel") return { outcome: "cancelled" };

      const response = await send("sales", { memberId: await member, product });
      const purchase = sale.parse(await response.json());
      if (purchase.state === "paid") return { outcome: "purchased", purchase };
      awaitApproval();
      return { outcome: "pending" };
    },
    async restore() {
      const { outcome, sales } = await readAccount();
      if (outcome === "fail") throw new StoreError("refused");
      return sales.filter(({ active }) => active);
    },
    async getUnfinished() {
      const { sales } = await readAccount();
      if (sales.some(({ state }) => state === "pending")) awaitApproval();
      return sales.filter(({ state, finished }) => state === "paid" && !finished);
    },
    async finish({ storeTransactionId }) {
      await send(`sales/${storeTransactionId}/finish`, {});
    },
    async openManagement() {
      await openUrl(`${storeUrl}/${await member}/page`);
    },
  };
}
