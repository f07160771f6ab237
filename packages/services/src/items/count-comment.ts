import { preparedSql, type Transaction } from "@isego/database";
import { sql } from "drizzle-orm";
import { param } from "../core/sql";

const by = sql.placeholder("by");

const moveCounters = preparedSql(sql`
  with counted as (
    select post_id, parent_id from comments where id = ${param.id}
  ), parent as (
    update comments set reply_count = reply_count + ${by} where id = (select parent_id from counted)
  )
  update posts set comment_count = comment_count + ${by} where id = (select post_id from counted)`);

/** Counts a comment in or out of its post's and its parent's live ones. Hold the post's lock. */
export async function countComment(tx: Transaction, id: string, by: 1 | -1): Promise<void> {
  await moveCounters(tx, { id, by });
}
