import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/**
 * An item's texts that no jury has judged, newest first: as they are now, or as they were at `at`.
 * A verdict covers all that was written before its case opened, even if an edit brings it back.
 */
export function untriedVersions(
  itemId: SQLWrapper,
  at: SQLWrapper = sql`'infinity'`,
): SQL<string[]> {
  return sql`array(
    select version.text from (
      select text, coalesce(edited_at, created_at) from posts post where post.id = ${itemId}
      union all select text, created_at from post_revisions where post_id = ${itemId}
      union all select text, created_at from comments comment where comment.id = ${itemId}
    ) version (text, written_at)
    where version.text is not null and written_at <= ${at}
    group by version.text
    having min(written_at) > all (
      select tried.created_at from cases tried
      where tried.target_id = ${itemId} and tried.state = 'decided' and tried.created_at < ${at})
    order by max(written_at) desc)`;
}
