import { itemStates, type Link } from "@isego/contract";
import { sql } from "drizzle-orm";
import { customType, integer, jsonb, pgEnum, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { v7 } from "uuid";

/** Ids rise with time, so rows of one millisecond keep their order and indexes grow at one end. */
export const newId = (): string => v7();

export const primaryId = () => uuid().primaryKey().$defaultFn(newId);

/** Milliseconds, like a `Date`, so that a cursor names a row exactly. The Clock sets it. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const counter = () => integer().notNull().default(0);

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });
export const searchTerms = () =>
  tsvector()
    .notNull()
    .default(sql`''`);

export const itemState = pgEnum("item_state", itemStates);

/** What posts and comments have in common. */
export const itemColumns = () => ({
  id: primaryId(),
  /** Null once deleted. */
  text: text(),
  links: jsonb().$type<Link[]>().notNull().default([]),
  state: itemState().notNull().default("visible"),
  hiddenUnder: text(),
  idempotencyKey: text(),
  createdAt: instant().notNull(),
});
