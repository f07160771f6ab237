import type { Author, Tier } from "@isego/contract";
import { charterVersions, deletionRequests, entitlements, members, oaths } from "@isego/database";
import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { existsIn, param } from "../core/sql";

// Standing is worked out on reading, from `param.now`, so that an expiry needs no job.

export const entitlementHolds: SQL<boolean> = sql`(${entitlements.active}
  and (${entitlements.expiresAt} is null or ${entitlements.expiresAt} > ${param.now}))`;

export function isCitizen(memberId: SQLWrapper): SQL<boolean> {
  return existsIn(entitlements, eq(entitlements.memberId, memberId), entitlementHolds);
}

export function tierOf(memberId: SQLWrapper): SQL<Tier> {
  return sql`case when ${isCitizen(memberId)} then 'citizen' else 'visitor' end`;
}

/** Has sworn to any charter of the current major version. */
export function isSworn(memberId: SQLWrapper): SQL<boolean> {
  return existsIn(
    oaths,
    eq(oaths.memberId, memberId),
    sql`${oaths.charterVersionId} in (select id from ${charterVersions}
      where major = (select max(major) from ${charterVersions}))`,
  );
}

/** The end of the running suspension of the `members` row at hand, or null. */
export const runningSuspension: SQL<Date | null> =
  sql`case when ${members.suspendedUntil} > ${param.now} then ${members.suspendedUntil} end`.mapWith(
    members.suspendedUntil,
  );

export function pendingDeletionOf(memberId: SQLWrapper): SQL {
  return sql`${eq(deletionRequests.memberId, memberId)} and ${deletionRequests.state} = 'pending'`;
}

/** A member as others see them beside what they wrote. Null once the member is deleted. */
export function authorOf(memberId: SQLWrapper): SQL<Author | null> {
  const authorId = sql`author.id`;
  return sql`(select json_build_object(
      'id', author.id, 'displayName', author.display_name, 'tier', ${tierOf(authorId)})
    from ${members} author where ${eq(authorId, memberId)})`;
}
