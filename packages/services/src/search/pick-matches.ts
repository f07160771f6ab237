import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { newestFirst } from "../core/paging";
import { literal, pickNewest, shortcutOr, type Timeline } from "../feed/picks";

/** Scanning a row in time order costs about a thirtieth of fetching one that the index found. */
const SCAN_ROW_COUNT = 25_000;
const SAMPLE_ROW_COUNT = 1000;

/** Fetching one row costs about as much as collecting this many prefix matches in the index. */
const FETCH_COST_RATIO = 30;

/** The `searchQuery` of `parseSearch`. In a subquery, so that one plan serves every word. */
export const searchQuery: SQL = sql`(select ${sql.placeholder("searchQuery")}::tsquery)`;

export function matches(searchTerms: SQLWrapper): SQL<boolean> {
  return sql`${searchTerms} @@ ${searchQuery}`;
}

interface Searchable extends Timeline {
  searchTerms: SQLWrapper;
  isShown?(id: SQL): SQL;
}

/**
 * The `tsquery` for the GIN index: the search without the prefix terms that are cheaper to check
 * on the fetched rows. The index collects every match of a prefix, however rare the other terms
 * are. Frequencies are estimated from the `SAMPLE_ROW_COUNT` rows before the cursor.
 */
function buildIndexQuery(timeline: Timeline, searchTerms: SQLWrapper): SQL {
  const sample = pickNewest(timeline, {
    carry: [sql`${searchTerms} as search_terms`],
    limit: SAMPLE_ROW_COUNT,
  });
  return sql`(
    with sample as materialized (${sample}), terms (query, is_prefix) as (
      select ${sql.placeholder("exactQuery")}::tsquery, false
      union all select unnest(${sql.placeholder("prefixQueries")}::tsquery[]), true
    ), frequencies as (
      select *, (select count(*) from sample where search_terms @@ query) as match_count
      from terms where query is not null
    )
    select string_agg(query::text, ' & ')::tsquery from frequencies
    where not is_prefix
      or match_count <= ${literal(FETCH_COST_RATIO)} * (select min(match_count) + 1 from frequencies))`;
}

/**
 * The newest rows that match. The GIN index is unordered, so every row with a common word would
 * have to be sorted. Such a word fills the page from the newest rows, which are scanned first.
 */
export function pickMatches({ searchTerms, isShown, ...timeline }: Searchable): SQL {
  const { table, id, time } = timeline;
  const shown = isShown?.(sql`found.id`) ?? sql`true`;

  const newest = pickNewest(timeline, {
    carry: [sql`${matches(searchTerms)} as matches`],
    limit: SCAN_ROW_COUNT,
  });
  // Materialized, or PostgreSQL may scan the whole table in time order for a rare word, or push
  // the full query down to the index.
  const indexed = sql`
    with candidates as materialized (
      select ${id} as id, ${time} as listed_at, ${matches(searchTerms)} as matches
      from ${table} where ${searchTerms} @@ ${buildIndexQuery(timeline, searchTerms)}
    )
    select * from candidates where matches and ${newestFirst.where(sql`listed_at`, sql`id`)}
    order by ${newestFirst.orderBy(sql`listed_at`, sql`id`)} offset 0`;

  return shortcutOr(
    sql`select * from (${newest}) found where matches and ${shown}`,
    sql`select * from (${indexed}) found where ${shown}`,
  );
}
