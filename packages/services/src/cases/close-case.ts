import type { Verdict } from "@isego/contract";
import { cases, jurySeats, members, reports, type Transaction } from "@isego/database";
import { eq, sql } from "drizzle-orm";
import type { LockedItem } from "../items/lock-item";
import { setItemState } from "../items/set-item-state";
import { notify } from "../notifications/notify";
import { sitsOn, type CaseRow } from "./case-row";
import { endOf } from "./timetable";

interface Closing {
  row: CaseRow;
  item: LockedItem;
  /** Null makes the case void. */
  verdict: Verdict | null;
}

async function applySanction(
  tx: Transaction,
  { row, item, verdict }: Closing,
  now: Date,
): Promise<void> {
  const hides = verdict === "hide" || verdict === "suspend7";
  await setItemState(
    tx,
    item,
    hides ? { state: "hidden", hiddenUnder: row.articleCode } : { state: "visible" },
  );

  if (verdict === "suspend7" && row.authorId) {
    const suspendedUntil = endOf.suspension(now);
    await tx.update(members).set({ suspendedUntil }).where(eq(members.id, row.authorId));
  }
}

/** Enforces the outcome, erases what only the jury needed, and tells all who took part. */
export async function closeCase(tx: Transaction, closing: Closing, now: Date): Promise<void> {
  const { row, verdict } = closing;
  await tx
    .update(cases)
    .set({
      state: verdict ? "decided" : "void",
      verdict,
      closedAt: now,
      dueAt: null,
      copies: [],
      authorStatement: row.authorId ? row.authorStatement : null,
    })
    .where(eq(cases.id, row.id));
  const reporters = await tx
    .update(reports)
    .set({
      liveUntil: now,
      note: sql`case when ${reports.reporterId} is null then '' else ${reports.note} end`,
    })
    .where(eq(reports.caseId, row.id))
    .returning({ id: reports.reporterId });
  await applySanction(tx, closing, now);

  const jurors = await tx.select({ id: jurySeats.jurorId }).from(jurySeats).where(sitsOn(row.id));
  const others = [...reporters, ...jurors].map(({ id }) => id);
  await notify(tx, [row.authorId, ...others], { kind: "verdict", caseId: row.id }, now);
}
