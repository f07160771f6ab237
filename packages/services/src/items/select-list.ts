import { preparedJson, type Statement } from "@isego/database";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Columns under their keys, for a query that is written as SQL. */
export function selectList(columns: Record<string, SQLWrapper>): SQL {
  const named = Object.entries(columns).map(
    ([key, value]) => sql`${value} as ${sql.identifier(key)}`,
  );
  return sql.join(named, sql`, `);
}

/**
 * Prepares `select <columns> <clauses>` for a page of wide rows. Each row is transferred as a JSON
 * array, because the column names would be about 30% of the bytes to encode, decode and parse.
 */
export function preparePageQuery<Row>(
  columns: Record<keyof Row, SQLWrapper>,
  clauses: SQL,
): Statement<Row[]> {
  const columnNames = Object.keys(columns);
  const findRows = preparedJson<{ values: unknown[] }>(
    sql`select json_build_array(${sql.join(Object.values(columns), sql`, `)}) as values ${clauses}`,
  );

  function buildRow(values: unknown[]): Row {
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => (row[name] = values[index]));
    return row as Row;
  }

  return async (db, parameters) => {
    const rows = await findRows(db, parameters);
    return rows.map(({ values }) => buildRow(values));
  };
}
