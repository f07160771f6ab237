import { prepared, type Transaction } from "@isego/database";
import { and, eq, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { param, type TableWithId } from "./sql";

type FindEarlier = (tx: Transaction, viewerId: string, key?: string) => Promise<string | undefined>;

/**
 * Finds the id of the row that a member has already sent under a key. Hold the member's lock, and
 * ask before any check: a repeat is answered even if it would be refused today.
 */
export function earlierIn(
  table: TableWithId & { idempotencyKey: AnyPgColumn },
  sender: AnyPgColumn,
): FindEarlier {
  const find = prepared((db) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(sender, param.viewerId), eq(table.idempotencyKey, sql.placeholder("key")))),
  );
  return async (tx, viewerId, key) => key && (await find(tx, { viewerId, key }))[0]?.id;
}
