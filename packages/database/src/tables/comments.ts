import { sql } from "drizzle-orm";
import {
  check,
  index,
  pgTable,
  smallint,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { counter, itemColumns } from "../columns";
import { linkedMember } from "./members";
import { parentPost } from "./posts";

const inThread = sql`(state in ('visible', 'under_review') or reply_count > 0)`;

export const comments = pgTable(
  "comments",
  {
    ...itemColumns(),
    authorId: linkedMember(),
    postId: parentPost(),
    parentId: uuid().references((): AnyPgColumn => comments.id),
    /** The comment that it answers, where that one was too deep to be its parent. */
    replyToId: uuid().references((): AnyPgColumn => comments.id),
    /** Its ancestors' ids, then its own. Ids rise with time, so paths sort in reading order. */
    path: uuid().array().notNull(),
    depth: smallint().notNull(),
    /** The rows that the thread shows beneath it, at any depth, placeholders included. */
    replyCount: counter(),
  },
  (table) => [
    uniqueIndex()
      .on(table.authorId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.postId, table.createdAt),
    index("comments_top_level")
      .on(table.postId, table.path)
      .where(sql`depth = 0 and ${inThread}`),
    index("comments_replies")
      .on(table.path)
      .where(sql`depth > 0 and ${inThread}`),
    check("comments_depth", sql`depth between 0 and 2`),
    check(
      "comments_path",
      sql`cardinality(path) = depth + 1 and path[depth + 1] = id and path[depth] is not distinct from parent_id`,
    ),
  ],
);
