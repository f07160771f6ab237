import { locales } from "@isego/contract";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { counter, instant } from "../columns";

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    codeHash: text().notNull(),
    /** The password that was given with this very code, at sign-up. */
    passwordHash: text(),
    locale: text({ enum: locales }).notNull(),
    wrongTries: counter(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.expiresAt)],
);
