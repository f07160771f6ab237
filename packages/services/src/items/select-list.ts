import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Columns under their keys, for a query that is written as SQL. */
export function selectList(columns: Record<string, SQLWrapper>): SQL {
  const named = Object.entries(columns).map(
    ([key, value]) => sql`${value} as ${sql.identifier(key)}`,
  );
  return sql.join(named, sql`, `);
}
