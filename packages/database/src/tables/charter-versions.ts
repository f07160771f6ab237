import { type Article, type Locale } from "@isego/contract";
import { sql } from "drizzle-orm";
import { integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";

export const charterVersions = pgTable("charter_versions", {
  id: primaryId(),
  /** The order of publication: the highest is the current charter. */
  position: integer().generatedAlwaysAsIdentity(),
  version: text().notNull().unique(),
  major: integer()
    .notNull()
    .generatedAlwaysAs(sql`split_part(version, '.', 1)::integer`),
  articles: jsonb().$type<Record<Locale, Article[]>>().notNull(),
  publishedAt: instant().notNull(),
});
