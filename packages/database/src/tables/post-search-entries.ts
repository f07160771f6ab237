import { index, pgTable } from "drizzle-orm/pg-core";
import { instant, searchTerms } from "../columns";
import { parentPost } from "./posts";

/** Apart from `posts`, so that a reaction never rewrites the search index. */
export const postSearchEntries = pgTable(
  "post_search_entries",
  {
    postId: parentPost().primaryKey(),
    searchTerms: searchTerms(),
    createdAt: instant().notNull(),
  },
  (table) => [index().using("gin", table.searchTerms), index().on(table.createdAt, table.postId)],
);
