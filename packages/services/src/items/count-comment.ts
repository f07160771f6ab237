import { comments, onlyRow, preparedSql, type Transaction } from "@isego/database";
import { sql, type SQL } from "drizzle-orm";
import { param } from "../core/sql";
import { isLive } from "../visibility";

/** The `comments` row at hand is live, or a placeholder for what hangs under it. */
export const isInThread: SQL<boolean> = sql`(${isLive(comments)} or ${comments.replyCount} > 0)`;

const step = sql.placeholder("step");

const moveCommentCount = preparedSql<{ parentId: string | null; replyCount: number }>(sql`
  update posts set comment_count = comment_count + ${step}
  from comments where comments.id = ${param.id} and posts.id = comments.post_id
  returning parent_id as "parentId", reply_count as "replyCount"`);

const moveReplyCount = preparedSql<{ parentId: string | null; inThread: boolean }>(sql`
  update comments set reply_count = reply_count + ${step} where id = ${param.id}
  returning parent_id as "parentId", ${isInThread} as "inThread"`);

/**
 * Counts a new comment in, or one that is no longer live out. A post counts its live comments, and
 * a comment the rows beneath it. Hold the post's lock.
 */
export async function countComment(tx: Transaction, id: string, by: 1 | -1): Promise<void> {
  const comment = onlyRow(await moveCommentCount(tx, { id, step: by }));
  const staysAsPlaceholder = comment.replyCount > 0;
  if (staysAsPlaceholder) return;

  let rows: number = by;
  let ancestorId = comment.parentId;
  while (ancestorId) {
    const ancestor = onlyRow(await moveReplyCount(tx, { id: ancestorId, step: rows }));
    // A placeholder leaves with its last reply.
    if (!ancestor.inThread) rows -= 1;
    ancestorId = ancestor.parentId;
  }
}
