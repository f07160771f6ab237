import { pushTopics } from "@isego/contract";
import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { owningMember } from "./members";

/** A notification toggle that a member has turned off. */
export const pushOptOuts = pgTable(
  "push_opt_outs",
  {
    memberId: owningMember(),
    topic: text({ enum: pushTopics }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.topic] })],
);
