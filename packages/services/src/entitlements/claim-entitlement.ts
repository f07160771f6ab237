import { Refusal, type CheckedInput, type Entitlement } from "@isego/contract";
import { transaction } from "@isego/database";
import type { Call } from "../core";
import { getEntitlement } from "./get-entitlement";
import { countsFor, lockOwner, recordPurchase } from "./record-purchase";

/** A purchase that has expired or was refunded is recorded as such, and grants nothing. */
export async function claimEntitlement(
  call: Call,
  { store, receipt }: CheckedInput<"claimEntitlement">,
): Promise<Entitlement> {
  const { db, clock, log, stores, viewer } = call;
  const askedAt = clock.now();
  const purchase = await stores.verifiers
    .get(store)
    ?.verify(receipt)
    .catch((error: unknown) => {
      log.error("store failed", error, { store });
      throw new Refusal("unavailable", {}, "The store can't be reached. Try again.");
    });
  if (!purchase || !countsFor(viewer.id, purchase, stores)) throw new Refusal("invalid_receipt");

  const news = { store, purchase, askedAt };
  await transaction(db, async (tx) => {
    const ownerId = await lockOwner(tx, news);
    if (ownerId && ownerId !== viewer.id) throw new Refusal("receipt_in_use");
    await recordPurchase(tx, viewer.id, news);
  });
  return getEntitlement(call);
}
