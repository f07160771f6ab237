import { cases, onlyRow, reports, type Transaction } from "@isego/database";
import { inArray, sql } from "drizzle-orm";
import type { LockedItem } from "../items/lock-item";
import { setItemState } from "../items/set-item-state";
import { notify } from "../notifications/notify";
import { seatJury } from "./seat-jury";
import { untriedVersions } from "./untried-versions";

type Grounds = Pick<typeof reports.$inferSelect, "id" | "charterVersionId" | "articleCode">[];

/** The most cited article, in its latest cited wording. A tie goes to the one cited first. */
function mostCited(grounds: Grounds): Grounds[number] {
  const timesCited = (code: string): number =>
    grounds.filter(({ articleCode }) => articleCode === code).length;

  return grounds.reduce((best, next) =>
    next.articleCode === best.articleCode ||
    timesCited(next.articleCode) > timesCited(best.articleCode)
      ? next
      : best,
  );
}

/** Opens a case on these reports, given oldest first, and tries its first draw. */
export async function openCase(
  tx: Transaction,
  item: LockedItem,
  grounds: Grounds,
  now: Date,
): Promise<void> {
  const { charterVersionId, articleCode } = mostCited(grounds);
  const opened = await tx
    .insert(cases)
    .values({
      targetType: item.type,
      targetId: item.id,
      authorId: item.authorId,
      charterVersionId,
      articleCode,
      copies: untriedVersions(sql.param(item.id)),
      createdAt: now,
    })
    .returning()
    .then(onlyRow);

  const reportIds = grounds.map(({ id }) => id);
  await tx
    .update(reports)
    .set({ caseId: opened.id, liveUntil: null })
    .where(inArray(reports.id, reportIds));
  await setItemState(tx, item, { state: "under_review" });
  await notify(tx, [item.authorId], { kind: "case_opened", caseId: opened.id }, now);
  await seatJury(tx, opened, now);
}
