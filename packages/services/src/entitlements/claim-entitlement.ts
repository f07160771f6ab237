import { Refusal, type CheckedInput, type Entitlement } from "@isego/contract";
import { transaction } from "@isego/database";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { spendQuota } from "../quotas";
import { getEntitlement } from "./get-entitlement";
import { countsFor, lockOwner, recordPurchase } from "./record-purchase";

/** A purchase that has expired or was refunded is recorded as such, and grants nothing. */
export async function claimEntitlement(
  call: Call,
  { store, receipt }: CheckedInput<"claimEntitlement">,
): Promise<Entitlement> {
  const { db, clock, log, stores, viewer } = call;
  const verifier = stores.verifiers.get(store);
  if (!verifier) throw new Refusal("invalid_receipt");

  // Committed first: the quota bounds requests to the store, whatever their result.
  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    await spendQuota(tx, "receiptChecks", viewer.id, clock.now());
  });

  const askedAt = clock.now();
  const purchase = await verifier.verify(receipt).catch((error: unknown) => {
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
