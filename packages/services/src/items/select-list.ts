import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/**
 * Columns under their keys, for `preparedSql`. Pages of items are read this way, because Drizzle's
 * mapping of their rows takes a seventh of the server's time for such a page.
 */
export function selectList(columns: Record<string, SQLWrapper>): SQL {
  const named = Object.entries(columns).map(
    ([key, value]) => sql`${value} as ${sql.identifier(key)}`,
  );
  return sql.join(named, sql`, `);
}
