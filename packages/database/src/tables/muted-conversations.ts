import { pgTable, primaryKey } from "drizzle-orm/pg-core";
import { owningMember } from "./members";
import { parentPost } from "./posts";

export const mutedConversations = pgTable(
  "muted_conversations",
  {
    memberId: owningMember(),
    postId: parentPost(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.postId] })],
);
