import type { Entitlement } from "@isego/contract";
import { entitlements, prepared } from "@isego/database";
import { desc, eq, sql } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { entitlementHolds } from "../standing";

const NONE: Entitlement = {
  product: null,
  active: false,
  expiresAt: null,
  storeTransactionId: null,
  willRenew: null,
};

const findBest = prepared((db) =>
  db
    .select({
      product: entitlements.product,
      active: entitlementHolds,
      expiresAt: entitlements.expiresAt,
      storeTransactionId: entitlements.storeTransactionId,
      willRenew: sql<boolean>`bool_or(${entitlements.willRenew} and ${entitlementHolds}) over ()`,
    })
    .from(entitlements)
    .where(eq(entitlements.memberId, param.viewerId))
    // No expiry sorts first, so lifetime outranks yearly.
    .orderBy(desc(entitlementHolds), desc(entitlements.expiresAt))
    .limit(1),
);

export async function getEntitlement(call: Call): Promise<Entitlement> {
  const [best] = await findBest(call.db, seenBy(call));
  return best ? { ...best, expiresAt: best.expiresAt?.toISOString() ?? null } : NONE;
}
