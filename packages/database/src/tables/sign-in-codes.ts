import { locales } from "@isego/contract";
import { index, pgTable, text } from "drizzle-orm/pg-core";
import { counter, instant } from "../columns";

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    challengeHash: text().primaryKey(),
    email: text().notNull(),
    /** Salted with the challenge's id, which is not stored: six digits alone are soon guessed. */
    codeHash: text().notNull(),
    /** The password that was given with this very code, at sign-up. */
    passwordHash: text(),
    locale: text({ enum: locales }).notNull(),
    wrongTries: counter(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.expiresAt)],
);
