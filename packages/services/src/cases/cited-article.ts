import type { Article } from "@isego/contract";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { param } from "../core/sql";

type Citation = Record<"charterVersionId" | "articleCode", SQLWrapper>;

/** The article that a report or a case cites, as it was worded then, in the viewer's language. */
export function citedArticle({ charterVersionId, articleCode }: Citation): SQL<Article> {
  const isCited = sql`charter.id = ${charterVersionId} and article ->> 'code' = ${articleCode}`;
  return sql`(
    select article
    from charter_versions charter, members reader,
      jsonb_array_elements(charter.articles -> reader.locale) article
    where reader.id = ${param.viewerId} and ${isCited})`;
}
