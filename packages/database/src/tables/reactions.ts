import { reactionKinds } from "@isego/contract";
import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { owningMember } from "./members";
import { parentPost } from "./posts";

export const reactions = pgTable(
  "reactions",
  {
    postId: parentPost(),
    memberId: owningMember(),
    kind: text({ enum: reactionKinds }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.postId] })],
);
