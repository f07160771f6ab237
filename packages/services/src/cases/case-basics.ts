import type { Article, AuthorCase, JurorCase } from "@isego/contract";
import { cases } from "@isego/database";
import { getTableColumns } from "drizzle-orm";
import { presentProgress, votes, type CaseRow } from "./case-row";
import { citedArticle } from "./cited-article";
import type { Votes } from "./tally";

export const caseColumns = { ...getTableColumns(cases), votes, article: citedArticle(cases) };

/** What `caseColumns` selects. */
export interface ReadCase extends CaseRow {
  votes: Votes;
  article: Article;
}

type Basics = Omit<AuthorCase | JurorCase, "role" | "versions" | "statement">;

/** What an author and a juror are told alike. */
export function presentBasics(row: ReadCase): Basics {
  const { id, state, targetType, articleCode, article } = row;
  return { id, state, targetType, articleCode, article, ...presentProgress(row) };
}
