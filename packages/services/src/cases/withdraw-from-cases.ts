import { cases, reports, type Transaction } from "@isego/database";
import { and, eq, isNull, sql } from "drizzle-orm";

/**
 * Erases the notes and statements of a member who is about to be deleted. Those that a jury is
 * still reading are only unlinked, which has `closeCase` erase them.
 */
export async function withdrawFromCases(tx: Transaction, memberId: string): Promise<void> {
  await tx
    .update(cases)
    .set({
      authorId: null,
      authorStatement: sql`case when ${cases.closedAt} is null then ${cases.authorStatement} end`,
    })
    .where(eq(cases.authorId, memberId));

  await tx.delete(reports).where(and(eq(reports.reporterId, memberId), isNull(reports.caseId)));
  await tx
    .update(reports)
    .set({
      reporterId: null,
      note: sql`case when ${reports.liveUntil} is null then ${reports.note} else '' end`,
    })
    .where(eq(reports.reporterId, memberId));
}
