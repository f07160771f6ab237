import { fillPlaceholders, sql, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type pg from "pg";
import { drizzleOptions, type Queryable } from "./connect";
import { onlyRow } from "./only-row";
import { perObject } from "./per-object";

/** A query with `sql.placeholder`s, ready to run on the pool or in a transaction. */
export type Statement<Result> = (
  db: Queryable,
  values?: Record<string, unknown>,
) => Promise<Result>;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

const dialect = new PgDialect(drizzleOptions);

let statementCount = 0;
const nextName = (): string => `isego_${(statementCount += 1)}`;

/** Builds and plans a Drizzle query once. On busy paths those steps cost more than running it. */
export function prepared<Result>(build: (db: Queryable) => Preparable<Result>): Statement<Result> {
  const name = nextName();
  const queryOn = perObject((db: Queryable) => build(db).prepare(name));
  return (db, values) => queryOn(db).execute(values);
}

/** The same for a query that reads better as SQL. Its columns must be named as `Row` names them. */
export function preparedSql<Row extends pg.QueryResultRow>(query: SQL): Statement<Row[]> {
  const name = nextName();
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (db, values = {}) => {
    const result = await db.$client.query<Row>({
      name,
      text,
      values: fillPlaceholders(params, values),
    });
    return result.rows;
  };
}

/**
 * Like `preparedSql`, but the rows come as one JSON value, so a time comes as text. For a page of
 * wide rows, parsing them field by field takes a third of the server's time.
 */
export function preparedJson<Row>(select: SQL): Statement<Row[]> {
  const find = preparedSql<{ rows: Row[] | null }>(
    sql`select json_agg(found) as rows from (${select}) found`,
  );
  return async (db, values) => onlyRow(await find(db, values)).rows ?? [];
}
