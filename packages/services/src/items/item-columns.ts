import { members, reports, type comments, type posts } from "@isego/database";
import { eq, sql, type SQL } from "drizzle-orm";
import { existsIn, isoTime, param } from "../core/sql";
import { tierOf } from "../standing";
import { isReadable } from "../visibility";

/** The `reports` row at hand has neither lapsed nor seen its case close. */
export const isLiveReport: SQL<boolean> = sql`(${reports.liveUntil} is null or ${reports.liveUntil} > ${param.now})`;

/** Select these from `posts` or `comments`, and hand the rows to `itemPresenter`. */
export const itemColumns = (table: typeof posts | typeof comments) => ({
  id: table.id,
  // Plain columns: building JSON for each row is slow in PostgreSQL.
  authorId: table.authorId,
  authorName: sql<
    string | null
  >`(select display_name from ${members} where ${eq(members.id, table.authorId)})`,
  authorTier: tierOf(table.authorId),
  text: table.text,
  links: table.links,
  state: table.state,
  hiddenUnder: table.hiddenUnder,
  createdAt: isoTime(table.createdAt),
  readable: isReadable(table),
  reported: existsIn(
    reports,
    eq(reports.targetId, table.id),
    eq(reports.reporterId, param.viewerId),
    isLiveReport,
  ),
});
