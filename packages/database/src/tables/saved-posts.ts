import { index, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningMember } from "./members";
import { parentPost } from "./posts";

export const savedPosts = pgTable(
  "saved_posts",
  {
    memberId: owningMember(),
    postId: parentPost(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.postId] }),
    index().on(table.memberId, table.createdAt, table.postId),
  ],
);
