import { index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { owningMember } from "./members";

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    memberId: owningMember(),
    tokenHash: text().notNull(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.tokenHash),
    index().on(table.memberId),
    index().on(table.expiresAt),
  ],
);
