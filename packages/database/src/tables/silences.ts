import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningMember } from "./members";

/** Mutes and blocks. Both take the target out of the member's lists; a block also bars contact. */
export const silences = pgTable(
  "silences",
  {
    memberId: owningMember(),
    targetId: owningMember(),
    kind: text({ enum: ["mute", "block"] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.targetId, table.kind] }),
    index().on(table.targetId),
    check("silences_another", sql`member_id <> target_id`),
  ],
);
