import { products } from "@isego/contract";
import { boolean, index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { owningMember } from "./members";

export const entitlements = pgTable(
  "entitlements",
  {
    id: primaryId(),
    memberId: owningMember(),
    store: text().notNull(),
    storeTransactionId: text().notNull(),
    product: text({ enum: products }).notNull(),
    /** The store's latest word. A yearly one also ends by itself at `expiresAt`. */
    active: boolean().notNull(),
    expiresAt: instant(),
    willRenew: boolean().notNull().default(false),
    sandbox: boolean().notNull().default(false),
    /** A later subscription took over from it, so it is over whatever the store says of it. */
    replaced: boolean().notNull().default(false),
    /** When the store was asked for that word. */
    checkedAt: instant(),
    /** When to ask the store again. */
    dueAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.store, table.storeTransactionId),
    index().on(table.memberId),
    index().on(table.dueAt),
  ],
);
