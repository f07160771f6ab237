import { products } from "@isego/contract";
import type { Database } from "@isego/database";
import { boolean, pgSchema, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { saleStates, storeOutcomes } from "./test-store-shapes";

const dev = pgSchema("dev");

// Neither table refers to `members`: a store's records outlive an Isego account.

export const shoppers = dev.table("store_shoppers", {
  memberId: uuid().primaryKey(),
  outcome: text({ enum: storeOutcomes }).notNull(),
});

export const sales = dev.table("store_sales", {
  id: uuid().primaryKey().defaultRandom(),
  memberId: uuid().notNull(),
  product: text({ enum: products }).notNull(),
  state: text({ enum: saleStates }).notNull(),
  expiresAt: timestamp({ withTimezone: true }),
  willRenew: boolean().notNull(),
  finished: boolean().notNull(),
});

export async function createStoreTables(db: Database): Promise<void> {
  // One implicit transaction, whose lock lets two servers start together.
  await db.execute(`
    select pg_advisory_xact_lock(hashtextextended('dev store', 0));
    create schema if not exists dev;
    create table if not exists dev.store_shoppers (
      member_id uuid primary key,
      outcome text not null);
    create table if not exists dev.store_sales (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null,
      product text not null,
      state text not null,
      expires_at timestamptz,
      will_renew boolean not null,
      finished boolean not null)`);
}
