import type { AuthorCase, Page, PageQuery } from "@isego/contract";
import { cases, comments, prepared, type Statement } from "@isego/database";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param } from "../core/sql";
import { caseColumns, presentBasics, type ReadCase } from "./case-basics";
import { isHearing } from "./case-row";
import { maskIdentities } from "./mask-identities";
import { untriedVersions } from "./untried-versions";

interface AuthorRow extends ReadCase {
  postId: string;
  versions: string[];
}

const ownCases = (which?: SQL): Statement<AuthorRow[]> =>
  prepared((db) =>
    newestOf(
      db
        .select({
          ...caseColumns,
          postId: sql<string>`coalesce(${comments.postId}, ${cases.targetId})`,
          // A closed case has no copy: it reads the item, so deleting that empties it too.
          versions: sql<string[]>`case when ${cases.closedAt} is null then ${cases.copies}
            else ${untriedVersions(cases.targetId, cases.createdAt)} end`,
        })
        .from(cases)
        .leftJoin(comments, eq(comments.id, cases.targetId)),
      cases,
      eq(cases.authorId, param.viewerId),
      which,
    ),
  );

const findPage = ownCases();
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
  const page = await readPage(call, findPage, query);
  return { ...page, items: page.items.map((row) => present(row, call.clock.now())) };
}

export async function findAuthorCase(call: Call, id: string): Promise<AuthorCase | undefined> {
  const [row] = (await readPage(call, findOne, { id, limit: 1 })).items;
  return row && present(row, call.clock.now());
}
