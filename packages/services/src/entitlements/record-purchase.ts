import { id } from "@isego/contract";
import { advisoryLock, entitlements, members, type Transaction } from "@isego/database";
import { and, eq, isNull, lte, not, or, type SQL } from "drizzle-orm";
import type { Stores, VerifiedPurchase } from "../core";
import { heldUntil, nextCheckAt } from "./schedule";

interface StoreNews {
  store: string;
  purchase: VerifiedPurchase;
  /** Taken before the call, so that a slow answer counts as the older one. */
  askedAt: Date;
}

function isPurchase(store: string, storeTransactionId: string): SQL | undefined {
  return and(
    eq(entitlements.store, store),
    eq(entitlements.storeTransactionId, storeTransactionId),
  );
}

export function countsFor(memberId: string, purchase: VerifiedPurchase, stores: Stores): boolean {
  return !purchase.sandbox || (stores.sandboxMemberIds ?? []).includes(memberId);
}

/**
 * Locks a purchase and gives its member: the buyer, or else whoever claimed it first. The buyer
 * wins, since the App Store keeps a lapsed subscription's id when another member buys it anew.
 */
export async function lockOwner(
  tx: Transaction,
  { store, purchase }: StoreNews,
): Promise<string | undefined> {
  await advisoryLock(tx, `purchase ${store} ${purchase.storeTransactionId}`);

  const buyerId = id.safeParse(purchase.buyerId).data;
  if (buyerId && (await tx.$count(members, eq(members.id, buyerId))) > 0) return buyerId;

  const [claimed] = await tx
    .select({ memberId: entitlements.memberId })
    .from(entitlements)
    .where(isPurchase(store, purchase.storeTransactionId));
  return claimed?.memberId;
}

/** Keeps what the store said, unless it has said something since. */
export async function recordPurchase(
  tx: Transaction,
  memberId: string,
  { store, purchase, askedAt }: StoreNews,
): Promise<void> {
  const { storeTransactionId, product, sandbox, active, replaces } = purchase;
  const expiresAt = heldUntil(purchase, askedAt);
  const state = {
    memberId,
    active,
    expiresAt,
    willRenew: active && purchase.willRenew,
    checkedAt: askedAt,
    dueAt: nextCheckAt({ active, expiresAt }, askedAt),
  };

  await tx
    .insert(entitlements)
    .values({ store, storeTransactionId, product, sandbox, ...state })
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.storeTransactionId],
      set: state,
      setWhere: and(
        not(entitlements.replaced),
        or(isNull(entitlements.checkedAt), lte(entitlements.checkedAt, askedAt)),
      ),
    });

  if (replaces) {
    await tx
      .update(entitlements)
      .set({ replaced: true, active: false, willRenew: false, dueAt: null })
      .where(isPurchase(store, replaces));
  }
}
