import assert from "node:assert/strict";
import type { Product, PurchaseProof } from "@isego/contract";
import { sale, type StoreEvent, type StoreOutcome } from "../stand-ins/test-store-shapes";

/** Drives the test store of a running dev server. */
export interface StoreRemote {
  issueReceipt(memberId: string, product: Product, expiresAt?: Date): Promise<PurchaseProof>;
  setOutcome(memberId: string, outcome: StoreOutcome): Promise<void>;
  /** Resolves once the server has heard of the event too. */
  trigger(memberId: string, event: StoreEvent): Promise<void>;
}

export function storeRemote(apiUrl: string): StoreRemote {
  async function post(path: string, body: object): Promise<Response> {
    const response = await fetch(`${apiUrl}/dev/${path}`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    assert(response.ok, `The test store answered ${response.status}`);
    return response;
  }

  return {
    async issueReceipt(memberId, product, expiresAt) {
      const response = await post("receipts", { memberId, product, expiresAt });
      return sale.shape.proof.parse(await response.json());
    },
    async setOutcome(memberId, outcome) {
      await post(`store/${memberId}`, { outcome });
    },
    async trigger(memberId, event) {
      await post(`store/${memberId}`, { event });
    },
  };
}
