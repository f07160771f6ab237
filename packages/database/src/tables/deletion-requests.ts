import { deletionStates } from "@isego/contract";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { linkedMember } from "./members";

export const deletionRequests = pgTable(
  "deletion_requests",
  {
    id: primaryId(),
    memberId: linkedMember(),
    state: text({ enum: deletionStates }).notNull().default("pending"),
    eraseContent: boolean().notNull(),
    requestedAt: instant().notNull(),
    completesAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId),
    uniqueIndex("deletion_requests_one_pending")
      .on(table.memberId)
      .where(sql`state = 'pending'`),
    index()
      .on(table.completesAt)
      .where(sql`state = 'pending'`),
  ],
);
