import {
  Refusal,
  type Article,
  type CaseState,
  type Page,
  type PageQuery,
  type Report,
} from "@isego/contract";
import { cases, onlyRow, prepared, reports, type Statement } from "@isego/database";
import { eq, getTableColumns, type SQL } from "drizzle-orm";
import { presentProgress, progressColumns, type ProgressRow } from "../cases/case-row";
import { citedArticle } from "../cases/cited-article";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { isLiveReport } from "../items/item-columns";
import { itemPresenter } from "../items/item-presenter";
import { barToReporting, findTargets } from "./targets";

type ReportRow = typeof reports.$inferSelect &
  ProgressRow & { article: Article; live: boolean; caseState: CaseState | null };

const ownReports = (which?: SQL): Statement<ReportRow[]> =>
  prepared((db) =>
    newestOf(
      db
        .select({
          ...getTableColumns(reports),
          ...progressColumns,
          article: citedArticle(reports),
          live: isLiveReport,
          caseState: cases.state,
        })
        .from(reports)
        .leftJoin(cases, eq(cases.id, reports.caseId)),
      reports,
      eq(reports.reporterId, param.viewerId),
      which,
    ),
  );

const findPage = ownReports();
const findOne = ownReports(eq(reports.id, param.id));

async function present(call: Call, rows: ReportRow[]): Promise<Report[]> {
  const targets = await findTargets(call.db, rows, seenBy(call));
  const presentItem = await itemPresenter(call.db, targets);

  return rows.map((row) => {
    const target = onlyRow(targets.filter(({ id }) => id === row.targetId));
    return {
      id: row.id,
      targetType: row.targetType,
      targetId: row.targetId,
      item: presentItem(target),
      postId: target.postId,
      articleCode: row.articleCode,
      articleTitle: row.article.title,
      note: row.note,
      stage: row.caseState ?? (row.live ? "waiting" : "lapsed"),
      lapsesAt: row.caseId ? null : (row.liveUntil?.toISOString() ?? null),
      caseId: row.caseId,
      ...presentProgress(row),
      canReportAgain: barToReporting(target) === null,
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export async function listMyReports(call: Call, query: PageQuery): Promise<Page<Report>> {
  const page = await readPage(call, findPage, query);
  return { ...page, items: await present(call, page.items) };
}

export async function getMyReport(call: Call, id: string): Promise<Report> {
  const { items } = await readPage(call, findOne, { id, limit: 1 });
  const [report] = await present(call, items);
  if (!report) throw new Refusal("not_found");
  return report;
}
