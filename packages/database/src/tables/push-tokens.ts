import { pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { primaryId } from "../columns";
import { sessions } from "./sessions";

/** A phone's push address. It belongs to one session at a time, and ends with it. */
export const pushTokens = pgTable(
  "push_tokens",
  {
    id: primaryId(),
    token: text().notNull().unique(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
  },
  (table) => [uniqueIndex().on(table.sessionId)],
);
