import { invalidInput, juryRules, Refusal, type CheckedInput, type Report } from "@isego/contract";
import { cases, newId, onlyRow, reports, transaction, type Transaction } from "@isego/database";
import { and, eq, gt, isNull } from "drizzle-orm";
import { openCase } from "../cases/open-case";
import { endOf } from "../cases/timetable";
import { currentCharter } from "../charter";
import type { Call } from "../core";
import { earlierIn } from "../core/idempotency";
import { lockMembers } from "../core/lock-members";
import { lockItem, type LockedItem } from "../items/lock-item";
import { spendQuota } from "../quotas";
import { getMyReport } from "./my-reports";
import { barToReporting, findTargets } from "./targets";

type Input = CheckedInput<"createReport">;

const findEarlier = earlierIn(reports, reports.reporterId);

/** Gives the id of the charter version that words the article. */
async function requireCitable(tx: Transaction, articleCode: string): Promise<string> {
  const { id, articles } = await currentCharter(tx);
  const citable = articles.en.some(({ code, reportable }) => reportable && code === articleCode);
  if (!citable) throw invalidInput({ articleCode: "not_citable" });
  return id;
}

async function openCaseIfEnough(tx: Transaction, item: LockedItem, now: Date): Promise<void> {
  // The row locks wait for a reporter's concurrent deletion, whose report must not be counted.
  const waiting = await tx
    .select()
    .from(reports)
    .where(and(eq(reports.targetId, item.id), isNull(reports.caseId), gt(reports.liveUntil, now)))
    .orderBy(reports.createdAt, reports.id)
    .for("no key update");
  if (waiting.length >= juryRules.reporters) await openCase(tx, item, waiting, now);
}

async function fileReport(tx: Transaction, { clock, viewer }: Call, input: Input): Promise<string> {
  const item = await lockItem(tx, { type: input.targetType, id: input.targetId });
  const now = clock.now();
  // Read after the lock: whoever held it may have opened the case and drawn this very member.
  const bar = barToReporting(onlyRow(await findTargets(tx, [input], { viewerId: viewer.id, now })));
  if (bar) throw new Refusal(bar);
  const charterVersionId = await requireCitable(tx, input.articleCode);
  await spendQuota(tx, "reports", viewer.id, now);

  const [open] = await tx
    .select({ id: cases.id })
    .from(cases)
    .where(and(eq(cases.targetId, item.id), isNull(cases.closedAt)));
  const id = newId();
  await tx.insert(reports).values({
    ...input,
    ...(open ? { caseId: open.id } : { liveUntil: endOf.report(now) }),
    id,
    reporterId: viewer.id,
    charterVersionId,
    createdAt: now,
  });
  if (!open) await openCaseIfEnough(tx, item, now);
  return id;
}

export async function createReport(call: Call, input: Input): Promise<Report> {
  const id = await transaction(call.db, async (tx) => {
    await lockMembers(tx, call.viewer.id);
    const earlierId = await findEarlier(tx, call.viewer.id, input.idempotencyKey);
    return earlierId ?? fileReport(tx, call, input);
  });
  return getMyReport(call, id);
}
