import type { JurorCase } from "@isego/contract";
import { comments, posts, prepared, preparedSql, reports } from "@isego/database";
import { eq, sql } from "drizzle-orm";
import type { Call } from "../core";
import { param } from "../core/sql";
import { isReadable } from "../visibility";
import type { CaseRow } from "./case-row";
import { maskIdentities } from "./mask-identities";

type Evidence = Pick<JurorCase, "versions" | "notes" | "textAbove" | "statement">;

const findNotes = prepared((db) =>
  db
    .select({ note: reports.note })
    .from(reports)
    .where(eq(reports.caseId, param.id))
    .orderBy(reports.createdAt, reports.id),
);

const findTextAbove = preparedSql<{ text: string | null }>(sql`
  with reported as (select * from comments where id = ${param.id})
  select case when ${isReadable(posts)} then posts.text end as text, -1 as depth
  from reported join posts on posts.id = reported.post_id
  union all
  select case when ${isReadable(comments)} then comments.text end, comments.depth
  from reported join comments on comments.id = any(reported.path || reported.reply_to_id)
  where comments.id <> reported.id
  order by depth`);

/** All that a juror reads of members' writing. It is theirs to read only until the case closes. */
export async function readEvidence({ db, viewer }: Call, row: CaseRow): Promise<Evidence> {
  if (row.closedAt) return { versions: [], notes: [], textAbove: [], statement: null };

  const notes = await findNotes(db, { id: row.id });
  const above =
    row.targetType === "comment"
      ? await findTextAbove(db, { id: row.targetId, viewerId: viewer.id })
      : [];
  return {
    versions: row.copies.map(maskIdentities),
    notes: notes.map(({ note }) => maskIdentities(note)),
    textAbove: above.map(({ text }) => text && maskIdentities(text)),
    statement: row.authorStatement && maskIdentities(row.authorStatement),
  };
}
