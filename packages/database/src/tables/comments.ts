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

export const comments = pgTable(
  "comments",
  {
    ...itemColumns(),
    authorId: linkedMember(),
    postId: parentPost(),
    parentId: uuid().references((): AnyPgColumn => comments.id),
    depth: smallint().notNull(),
    replyCount: counter(),
  },
  (table) => [
    uniqueIndex()
      .on(table.authorId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index().on(table.authorId, table.createdAt, table.id),
    check("comments_depth", sql`depth between 0 and 2`),
  ],
);
