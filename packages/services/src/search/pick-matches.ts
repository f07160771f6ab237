import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { newestFirst } from "../core/paging";
import { pickNewest, shortcutOr, type Timeline } from "../feed/picks";

/** Sifting a row costs about a thirtieth of fetching one that the index found. */
const ROWS_TO_SIFT = 25_000;

/** Takes what `searchQueryOf` gives. Behind a `select`, so that one plan serves every word. */
export const searchQuery: SQL = sql`(select ${sql.placeholder("searchQuery")}::tsquery)`;

export function matches(searchTerms: SQLWrapper): SQL<boolean> {
  return sql`${searchTerms} @@ ${searchQuery}`;
}

interface Searchable extends Timeline {
  searchTerms: SQLWrapper;
  isShown?(id: SQL): SQL;
}

/**
 * The newest rows that match. The search index knows no order, so it would have to sort every row
 * that holds a common word. Such a word fills the page from the newest rows, which are tried first.
 */
export function pickMatches({ searchTerms, isShown, ...timeline }: Searchable): SQL {
  const { table, id, time } = timeline;
  const shown = isShown?.(sql`found.id`) ?? sql`true`;

  const newest = pickNewest(timeline, {
    carry: [sql`${matches(searchTerms)} as matches`],
    limit: ROWS_TO_SIFT,
  });
  // Materialized, or PostgreSQL may look for a rare word by walking the whole table in time order.
  const indexed = sql`
    with matching as materialized (
      select ${id} as id, ${time} as listed_at from ${table} where ${matches(searchTerms)}
    )
    select * from matching where ${newestFirst.where(sql`listed_at`, sql`id`)}
    order by ${newestFirst.orderBy(sql`listed_at`, sql`id`)} offset 0`;

  return shortcutOr(
    sql`select * from (${newest}) found where matches and ${shown}`,
    sql`select * from (${indexed}) found where ${shown}`,
  );
}
