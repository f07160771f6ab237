import {
  advisoryLock,
  deletionRequests,
  entitlements,
  follows,
  jurySeats,
  members,
  prepared,
  reports,
  type Transaction,
} from "@isego/database";
import { and, eq, gt, isNull, not, sql } from "drizzle-orm";
import { existsIn, param } from "../core/sql";
import {
  entitlementHolds,
  isCitizen,
  isSworn,
  pendingDeletionOf,
  runningSuspension,
} from "../standing";
import type { CaseRow } from "./case-row";
import { startOfRest } from "./timetable";

const value = sql.placeholder;
const authorId = value("authorId");

export const isActiveCitizen = and(
  isCitizen(members.id),
  isSworn(members.id),
  isNull(runningSuspension),
  not(existsIn(deletionRequests, pendingDeletionOf(members.id))),
);

const exclusions = [
  sql`(${members.id} is not distinct from ${authorId})`,
  existsIn(follows, eq(follows.followerId, members.id), eq(follows.followeeId, authorId)),
  existsIn(follows, eq(follows.followeeId, members.id), eq(follows.followerId, authorId)),
  // A lapsed report counts too: its reporter has taken a side, and knows the author.
  existsIn(reports, eq(reports.reporterId, members.id), eq(reports.targetId, value("targetId"))),
  existsIn(jurySeats, eq(jurySeats.jurorId, members.id), gt(jurySeats.drawnAt, value("restStart"))),
  existsIn(jurySeats, eq(jurySeats.jurorId, members.id), eq(jurySeats.caseId, param.id)),
];

// Shuffles all Citizens and takes the first who are eligible, so that most are never examined.
const pickEligible = prepared((db) => {
  // Unlike random(), this reads the system's secure random source.
  const lot = sql`gen_random_uuid()`.as("lot");
  const shuffled = db
    .select({ id: entitlements.memberId, lot })
    .from(entitlements)
    .where(entitlementHolds)
    .groupBy(entitlements.memberId)
    .orderBy(lot)
    .as("shuffled");
  const isEligible = and(isActiveCitizen, ...exclusions.map(not));
  return db
    .select({ id: shuffled.id })
    .from(shuffled)
    .where(sql`(select ${isEligible} from ${members} where ${members.id} = ${shuffled.id})`)
    .orderBy(shuffled.lot)
    .limit(value("wanted"));
});

/**
 * Picks up to `wanted` of the members who may judge a case, each with the same chance. Draws take
 * turns until their transactions end, so each sees whom the one before it seated.
 */
export async function drawLots(
  tx: Transaction,
  { id, targetId, authorId }: Pick<CaseRow, "id" | "targetId" | "authorId">,
  wanted: number,
  now: Date,
): Promise<string[]> {
  await advisoryLock(tx, "jury draw");
  const restStart = startOfRest(now);
  const drawn = await pickEligible(tx, { id, targetId, authorId, wanted, now, restStart });
  return drawn.map((member) => member.id);
}
