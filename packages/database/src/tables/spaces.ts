import { index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { counter, instant, primaryId, searchTerms } from "../columns";
import { linkedMember } from "./members";

export const spaces = pgTable(
  "spaces",
  {
    id: primaryId(),
    name: text().notNull(),
    /** What must be unique. A hash, as a name may have more bytes than an index entry holds. */
    nameKey: text().notNull(),
    description: text().notNull(),
    creatorId: linkedMember(),
    memberCount: counter(),
    searchTerms: searchTerms(),
    idempotencyKey: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.nameKey),
    uniqueIndex().on(table.creatorId, table.idempotencyKey),
    index().on(table.createdAt, table.id),
    index().using("gin", table.searchTerms),
  ],
);
