import type { CaseProgress } from "@isego/contract";
import { cases, jurySeats } from "@isego/database";
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { countVotes, type Votes } from "./tally";

export type CaseRow = typeof cases.$inferSelect;

/** The `jurySeats` row at hand is on this case's jury as it now stands. */
export function sitsOn(caseId: SQLWrapper | string): SQL | undefined {
  return and(eq(jurySeats.caseId, caseId), isNull(jurySeats.replacedAt));
}

/** The votes on the `cases` row at hand. */
export const votes: SQL<Votes> = sql`array(
  select ${jurySeats.verdict} from ${jurySeats} where ${sitsOn(cases.id)})`;

/** Select these, and hand the row to `presentProgress`. */
export const progressColumns = {
  deadline: cases.deadline,
  closedAt: cases.closedAt,
  verdict: cases.verdict,
  votes,
};

export type ProgressRow = Pick<CaseRow, "deadline" | "closedAt" | "verdict"> & { votes: Votes };

export function presentProgress(row: ProgressRow): CaseProgress {
  return {
    deadline: row.deadline?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    verdict: row.verdict,
    totals: row.verdict ? countVotes(row.votes) : null,
  };
}

/** Votes and the statement end at the deadline, whether or not the job has run yet. */
export function isHearing(row: Pick<CaseRow, "deadline" | "closedAt">, now: Date): boolean {
  return !row.closedAt && (!row.deadline || now < row.deadline);
}
