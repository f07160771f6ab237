import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Call } from "./services";

export type IdColumn = AnyPgColumn<{ data: string; notNull: true }>;
export type TableWithId = PgTable & { id: IdColumn };

/** The placeholders that prepared queries and shared fragments have in common. */
export const param = {
  id: sql.placeholder("id"),
  ids: sql.placeholder("ids"),
  viewerId: sql.placeholder("viewerId"),
  now: sql.placeholder("now"),
};

/** The values of `param.viewerId` and `param.now` for a call. */
export function seenBy({ viewer, clock }: Call): { viewerId: string; now: Date } {
  return { viewerId: viewer.id, now: clock.now() };
}

export function existsIn(table: PgTable, ...conditions: (SQLWrapper | undefined)[]): SQL<boolean> {
  return sql`exists (select from ${table} where ${and(...conditions)})`;
}

/** Like `inArray`, but for an array behind a placeholder. */
export function isAnyOf(id: SQLWrapper, ids: SQLWrapper = param.ids): SQL<boolean> {
  return sql`${id} = any(${ids}::uuid[])`;
}

/** A time as the API writes it. */
export function isoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
