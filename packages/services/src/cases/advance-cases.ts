import { cases, prepared, transaction, type Statement } from "@isego/database";
import { and, eq, getTableColumns, lte, not, type SQL } from "drizzle-orm";
import type { Services } from "../core";
import { dueRowsJob } from "../core/job";
import { lockMembers } from "../core/lock-members";
import { isAnyOf, param } from "../core/sql";
import { lockItem } from "../items/lock-item";
import { votes, type CaseRow } from "./case-row";
import { closeCase } from "./close-case";
import { nextStep } from "./next-step";
import { replaceAbsentees, seatJury } from "./seat-jury";
import type { Votes } from "./tally";

const dueCases = (which: SQL): Statement<(CaseRow & { votes: Votes })[]> =>
  prepared((db) =>
    db
      .select({ ...getTableColumns(cases), votes })
      .from(cases)
      .where(and(lte(cases.dueAt, param.now), which))
      .orderBy(cases.createdAt, cases.id),
  );

const findRemaining = dueCases(not(isAnyOf(cases.id)));
const findIfDue = dueCases(eq(cases.id, param.id));

/** Verdicts come before draws, so that catching up seats nobody who is due a suspension. */
async function findDue({ db, clock }: Services, tried: string[]): Promise<{ id: string }[]> {
  const now = clock.now();
  const due = await findRemaining(db, { now, ids: tried });
  const closing = due.filter((row) => nextStep(row, now).kind === "close");
  return closing.length > 0 ? closing : due;
}

// A second process waits for a locked case. By skipping it, it could draw for a younger one first.
async function advance({ db, clock }: Services, id: string): Promise<void> {
  await transaction(db, async (tx) => {
    const [seen] = await findIfDue(tx, { id, now: clock.now() });
    if (!seen) return;
    if (seen.authorId) await lockMembers(tx, seen.authorId);
    const item = await lockItem(tx, { type: seen.targetType, id: seen.targetId });
    await tx.select({ id: cases.id }).from(cases).where(eq(cases.id, id)).for("no key update");

    const now = clock.now();
    const [row] = await findIfDue(tx, { id, now });
    if (!row) return;

    const step = nextStep(row, now);
    switch (step.kind) {
      case "draw":
        return seatJury(tx, row, now);
      case "replace":
        return replaceAbsentees(tx, row, now);
      case "close":
        return closeCase(tx, { row, item, verdict: step.verdict }, now);
    }
  });
}

export const advanceCases = dueRowsJob({ name: "advance cases", findDue, advance });
