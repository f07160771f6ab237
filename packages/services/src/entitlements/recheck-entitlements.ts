import { entitlements, transaction, type Database } from "@isego/database";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, inArray, lte } from "drizzle-orm";
import type { Job, Services } from "../core";
import { findOverdue } from "../core/deadline-job";
import { dueRowsJob } from "../core/job";
import { countsFor, lockOwner, recordPurchase } from "./record-purchase";
import { nextCheckAt } from "./schedule";

/** Also how soon a check that failed is tried again. */
const LEASE_MINUTES = 5;

type EntitlementRow = typeof entitlements.$inferSelect;

async function lease(db: Database, id: string, now: Date): Promise<EntitlementRow | undefined> {
  const stillDue = db
    .select({ id: entitlements.id })
    .from(entitlements)
    .where(and(eq(entitlements.id, id), lte(entitlements.dueAt, now)))
    .for("update", { skipLocked: true });
  const [leased] = await db
    .update(entitlements)
    .set({ dueAt: addMinutes(now, LEASE_MINUTES) })
    .where(inArray(entitlements.id, stillDue))
    .returning();
  return leased;
}

async function recheck({ db, clock, stores }: Services, id: string): Promise<void> {
  const askedAt = clock.now();
  const known = await lease(db, id, askedAt);
  if (!known) return;

  const purchase = await stores.verifiers.get(known.store)?.lookUp(known);
  if (!purchase) {
    // Stores report a refund as one. A wrong setting must not end what members have paid for.
    await db
      .update(entitlements)
      .set({ dueAt: nextCheckAt(known, askedAt) })
      .where(and(eq(entitlements.id, id), lte(entitlements.checkedAt, askedAt)));
    return;
  }

  const news = { store: known.store, purchase, askedAt };
  await transaction(db, async (tx) => {
    const ownerId = await lockOwner(tx, news);
    if (!ownerId) return;
    const active = purchase.active && countsFor(ownerId, purchase, stores);
    await recordPurchase(tx, ownerId, { ...news, purchase: { ...purchase, active } });
  });
}

/** Learns of renewals and refunds without the app being opened. */
export const recheckEntitlements: Job = dueRowsJob({
  name: "recheck entitlements",
  findDue: findOverdue({ table: entitlements, deadline: entitlements.dueAt }),
  advance: recheck,
});
