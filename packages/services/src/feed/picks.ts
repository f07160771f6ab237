import { pageSize } from "@isego/contract";
import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { newestFirst } from "../core/paging";

// A list first picks its rows from an index, as `(id, listed_at)`, and only then fetches the
// details of the few that made the page.

const NEWEST_PICK_FIRST: SQL = newestFirst.orderBy(sql`listed_at`, sql`id`);

/** A table whose rows are listed by time. */
export interface Timeline {
  table: PgTable;
  id: SQLWrapper;
  time: SQLWrapper;
}

interface PickOptions {
  where?: (SQLWrapper | undefined)[];
  /** More columns, for an outer query to filter by. */
  carry?: SQLWrapper[];
  limit?: number;
}

const LARGEST_PAGE = pageSize.max + 1;

/** A number that the planner can see, as it can't a parameter. */
export const literal = (number: number): SQL => sql.raw(String(number));

/** The rows before the cursor, newest first. */
export function pickNewest(
  { table, id, time }: Timeline,
  { where = [], carry = [], limit }: PickOptions,
): SQL {
  return sql`select ${sql.join([sql`${id} as id`, sql`${time} as listed_at`, ...carry], sql`, `)}
    from ${table} where ${and(newestFirst.where(time, id), ...where)}
    order by ${newestFirst.orderBy(time, id)} limit ${limit ? literal(limit) : sql`all`}`;
}

/**
 * As many of the newest picks as the page asks for. The constant limit lets PostgreSQL keep one
 * plan: with only a parameter there, it expects a tenth of the table and plans every call anew.
 */
export function firstPageOf(picks: SQL): SQL {
  return sql`select * from (
      select * from (${picks}) picks order by ${NEWEST_PICK_FIRST} limit ${literal(LARGEST_PAGE)}
    ) picks order by ${NEWEST_PICK_FIRST} limit ${newestFirst.limit}`;
}

/** The `shortcut` picks if they fill the page, and only otherwise the `thorough` ones. */
export function shortcutOr(shortcut: SQL, thorough: SQL): SQL {
  const fillsPage = sql`(select count(*) from shortcut) = ${newestFirst.limit}`;
  return sql`with shortcut as (${firstPageOf(shortcut)})
    select id, listed_at from shortcut where ${fillsPage}
    union all
    select id, listed_at from (${firstPageOf(thorough)}) thorough where not ${fillsPage}`;
}

/** Join `pickedPage.of(picks)` on `id` to fetch a page's details. */
export const pickedPage = {
  of: (picks: SQL): SQL => sql`(${firstPageOf(picks)}) page`,
  id: sql`page.id`,
  listedAt: sql`page.listed_at`,
  order: newestFirst.orderBy(sql`page.listed_at`, sql`page.id`),
};
