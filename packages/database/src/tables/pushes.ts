import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { counter, instant, primaryId } from "../columns";
import { notifications } from "./notifications";
import { pushTokens } from "./push-tokens";

/** A push on its way: unsent, or sent and waiting for its receipt. */
export const pushes = pgTable(
  "pushes",
  {
    id: primaryId(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: "cascade" }),
    pushTokenId: uuid()
      .notNull()
      .references(() => pushTokens.id, { onDelete: "cascade" }),
    ticketId: text(),
    attempts: counter(),
    dueAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.notificationId, table.pushTokenId),
    index().on(table.pushTokenId),
    index().on(table.dueAt),
  ],
);
