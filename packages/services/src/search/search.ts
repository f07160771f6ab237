import type { CheckedInput, Page, Post, Profile, Space } from "@isego/contract";
import {
  members,
  posts,
  postSearchEntries,
  prepared,
  spaces,
  type Statement,
} from "@isego/database";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { readPage } from "../core/paging";

import { pickedPage } from "../feed/picks";
import { postList } from "../feed/post-list";
import { presentProfile, profileColumns } from "../members/profiles";
import { presentSpace, spaceColumns } from "../spaces/get-space";
import { isListed } from "../visibility";
import { pickMatches } from "./pick-matches";
import { parseSearch, type ParsedSearch } from "./terms";

type Input = CheckedInput<"searchPosts" | "searchMembers" | "searchSpaces">;
type MatchList<Item> = (call: Call, input: Input, values: ParsedSearch) => Promise<Page<Item>>;

function createSearchAction<Item>(
  list: MatchList<Item>,
): (call: Call, input: Input) => Promise<Page<Item>> {
  return async (call, input) => {
    const search = parseSearch(input.q);
    return search.searchQuery ? list(call, input, search) : { items: [], nextCursor: null };
  };
}

export const searchPosts = createSearchAction<Post>(
  postList(
    pickMatches({
      table: postSearchEntries,
      id: postSearchEntries.postId,
      time: postSearchEntries.createdAt,
      searchTerms: postSearchEntries.searchTerms,
      isShown: (id) => sql`(select ${isListed(posts)} from ${posts} where ${eq(posts.id, id)})`,
    }),
  ),
);

function pageOfMatches(table: typeof members | typeof spaces): SQL {
  const { id, createdAt, searchTerms } = table;
  return pickedPage.of(pickMatches({ table, id, time: createdAt, searchTerms }));
}

function listOf<Row extends { id: string; createdAt: Date }, Item>(
  findPage: Statement<Row[]>,
  present: (row: Row) => Item,
): MatchList<Item> {
  return async (call, input, values) => {
    const page = await readPage(call, findPage, { ...input, ...values });
    return { ...page, items: page.items.map(present) };
  };
}

// Someone who has never sworn has no name, and so no terms to be found by.
const findMembers = prepared((db) =>
  db
    .select(profileColumns)
    .from(members)
    .innerJoin(pageOfMatches(members), eq(members.id, pickedPage.id))
    .orderBy(pickedPage.order),
);
export const searchMembers = createSearchAction<Profile>(listOf(findMembers, presentProfile));

const findSpaces = prepared((db) =>
  db
    .select(spaceColumns)
    .from(spaces)
    .innerJoin(pageOfMatches(spaces), eq(spaces.id, pickedPage.id))
    .orderBy(pickedPage.order),
);
export const searchSpaces = createSearchAction<Space>(listOf(findSpaces, presentSpace));
