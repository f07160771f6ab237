import { juryRules } from "@isego/contract";
import { cases, jurySeats, members, prepared, type Transaction } from "@isego/database";
import { min } from "date-fns/min";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { param } from "../core/sql";
import { notify } from "../notifications/notify";
import { sitsOn, type CaseRow } from "./case-row";
import { drawLots, isActiveCitizen } from "./draw-lots";
import { endOf, extendDeadline } from "./timetable";

async function summon(
  tx: Transaction,
  caseId: string,
  jurorIds: string[],
  now: Date,
): Promise<void> {
  await tx.insert(jurySeats).values(jurorIds.map((jurorId) => ({ caseId, jurorId, drawnAt: now })));
  await notify(tx, jurorIds, { kind: "summons", caseId }, now);
}

/** Seats a whole jury, or nobody: with too few to draw from, the case waits for its next try. */
export async function seatJury(tx: Transaction, row: CaseRow, now: Date): Promise<void> {
  const jurorIds = await drawLots(tx, row, juryRules.jurors, now);
  if (jurorIds.length < juryRules.jurors) {
    const dueAt = min([endOf.redrawWait(now), endOf.drawing(row.createdAt)]);
    await tx.update(cases).set({ dueAt }).where(eq(cases.id, row.id));
    return;
  }

  const deadline = endOf.deliberation(now);
  await tx
    .update(cases)
    .set({ state: "deliberating", deadline, dueAt: deadline })
    .where(eq(cases.id, row.id));
  await summon(tx, row.id, jurorIds, now);
}

// Those who couldn't be drawn today come first, in case substitutes run short.
const findAbsentees = prepared((db) =>
  db
    .select({ seatId: jurySeats.id })
    .from(jurySeats)
    .leftJoin(members, eq(members.id, jurySeats.jurorId))
    .where(and(sitsOn(param.id), isNull(jurySeats.verdict)))
    .orderBy(sql`${isActiveCitizen}`),
);

/** Replaces the jurors who haven't voted. One for whom there is no substitute keeps the seat. */
export async function replaceAbsentees(tx: Transaction, row: CaseRow, now: Date): Promise<void> {
  const deadline = extendDeadline(row.deadline ?? now, now);
  await tx
    .update(cases)
    .set({ extended: true, deadline, dueAt: deadline })
    .where(eq(cases.id, row.id));

  const absentees = await findAbsentees(tx, { id: row.id, now });
  const substituteIds = await drawLots(tx, row, absentees.length, now);
  if (substituteIds.length === 0) return;

  const vacated = absentees.slice(0, substituteIds.length).map(({ seatId }) => seatId);
  await tx.update(jurySeats).set({ replacedAt: now }).where(inArray(jurySeats.id, vacated));
  await summon(tx, row.id, substituteIds, now);
}
