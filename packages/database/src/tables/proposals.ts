import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { linkedMember } from "./members";
import { spaces } from "./spaces";

export const proposals = pgTable(
  "proposals",
  {
    id: primaryId(),
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    authorId: linkedMember(),
    title: text().notNull(),
    body: text().notNull(),
    options: text().array().notNull(),
    /** Votes for each option. Once closed it stands, whoever is deleted later. */
    tally: integer().array().notNull(),
    /** Closed once the result is announced. Voting ends at `closesAt` either way. */
    state: text({ enum: ["open", "closed"] })
      .notNull()
      .default("open"),
    closesAt: instant().notNull(),
    idempotencyKey: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.idempotencyKey),
    index().on(table.spaceId, table.createdAt, table.id),
    index()
      .on(table.closesAt)
      .where(sql`state = 'open'`),
  ],
);
