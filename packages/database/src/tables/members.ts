import { locales } from "@isego/contract";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { counter, instant, primaryId, searchTerms } from "../columns";
import { accounts } from "./accounts";

export const members = pgTable(
  "members",
  {
    id: primaryId(),
    authId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    /** Null until the first oath, and the member is invisible for as long. */
    displayName: text(),
    bio: text().notNull().default(""),
    locale: text({ enum: locales }).notNull(),
    suspendedUntil: instant(),
    followerCount: counter(),
    followingCount: counter(),
    postCount: counter(),
    searchTerms: searchTerms(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authId),
    index().on(table.createdAt, table.id),
    index().using("gin", table.searchTerms),
  ],
);

/** A reference from a row that is erased with its member. */
export const owningMember = () =>
  uuid()
    .notNull()
    .references(() => members.id, { onDelete: "cascade" });

/** A reference from a row that outlives its member, unlinked. */
export const linkedMember = () => uuid().references(() => members.id, { onDelete: "set null" });
