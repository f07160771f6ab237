import { index, pgTable, text } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { parentPost } from "./posts";

/** A post's text before an edit. `createdAt` is when that text was written. */
export const postRevisions = pgTable(
  "post_revisions",
  {
    id: primaryId(),
    postId: parentPost(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id)],
);
