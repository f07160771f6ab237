import { Refusal, type Me } from "@isego/contract";
import { accounts, deletionRequests, entitlements, members, prepared } from "@isego/database";
import { and, desc, eq } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { presentDeletion } from "../deletion/present-deletion";
import { entitlementHolds, isSworn, pendingDeletionOf, runningSuspension } from "../standing";

const findMe = prepared((db) =>
  db
    .select({
      email: accounts.email,
      displayName: members.displayName,
      bio: members.bio,
      locale: members.locale,
      createdAt: members.createdAt,
      sworn: isSworn(members.id),
      suspendedUntil: runningSuspension,
      product: entitlements.product,
      citizenUntil: entitlements.expiresAt,
      deletion: deletionRequests,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.authId))
    .leftJoin(entitlements, and(eq(entitlements.memberId, members.id), entitlementHolds))
    .leftJoin(deletionRequests, pendingDeletionOf(members.id))
    .where(eq(members.id, param.viewerId))
    // No expiry sorts first, so lifetime outranks yearly.
    .orderBy(desc(entitlements.expiresAt))
    .limit(1),
);

export async function getMe(call: Call): Promise<Me> {
  const [row] = await findMe(call.db, seenBy(call));
  if (!row) throw new Refusal("unauthenticated");

  const unlessSuspended = row.deletion ? "deletion_pending" : "active";
  return {
    id: call.viewer.id,
    email: row.email,
    displayName: row.displayName ?? "",
    bio: row.bio,
    tier: row.product ? "citizen" : "visitor",
    citizenSource: row.product ?? "none",
    citizenUntil: row.citizenUntil?.toISOString() ?? null,
    status: row.suspendedUntil ? "suspended" : unlessSuspended,
    suspendedUntil: row.suspendedUntil?.toISOString() ?? null,
    locale: row.locale,
    createdAt: row.createdAt.toISOString(),
    oathRequired: !row.sworn,
    deletion: row.deletion && presentDeletion(row.deletion),
  };
}
