import type { AuthorCase, Page, PageQuery } from "@isego/contract";
import { cases, comments, prepared, type Statement } from "@isego/database";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { caseColumns, presentBasics, type ReadCase } from "./case-basics";
import { isHearing } from "./case-row";
import { maskIdentities } from "./mask-identities";
import { untriedVersions } from "./untried-versions";

interface AuthorRow extends ReadCase {
  postId: string;
  versions: string[];
}

const ownCases = (which: SQL): Statement<AuthorRow[]> =>
  prepared((db) =>
    db
      .select({
        ...caseColumns,
        postId: sql<string>`coalesce(${comments.postId}, ${cases.targetId})`,
        // A closed case has no copy: it reads the item, so deleting that empties it too.
        versions: sql<string[]>`case when ${cases.closedAt} is null then ${cases.copies}
          else ${untriedVersions(cases.targetId, cases.createdAt)} end`,
      })
      .from(cases)
      .leftJoin(comments, eq(comments.id, cases.targetId))
      .where(and(eq(cases.authorId, param.viewerId), which))
      .orderBy(newestFirst.orderBy(cases.createdAt, cases.id))
      .limit(newestFirst.limit),
  );

const findPage = ownCases(newestFirst.where(cases.createdAt, cases.id));
const findOne = ownCases(eq(cases.id, param.id));

function present(row: AuthorRow, now: Date): AuthorCase {
  return {
    ...presentBasics(row),
    role: "author",
    targetId: row.targetId,
    postId: row.postId,
    versions: row.versions.map(maskIdentities),
    statement: row.authorStatement && maskIdentities(row.authorStatement),
    canGiveStatement: !row.authorStatement && isHearing(row, now),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listMyCases(call: Call, query: PageQuery): Promise<Page<AuthorCase>> {
  const seen = seenBy(call);
  const rows = await findPage(call.db, { ...seen, ...newestFirst.values(query) });
  const page = toPage(rows, query.limit, newestFirst.position);
  return { ...page, items: page.items.map((row) => present(row, seen.now)) };
}

export async function findAuthorCase(call: Call, id: string): Promise<AuthorCase | undefined> {
  const seen = seenBy(call);
  const [row] = await findOne(call.db, { ...seen, id, rowLimit: 1 });
  return row && present(row, seen.now);
}
