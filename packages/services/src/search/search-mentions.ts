import type { Answer, CheckedInput } from "@isego/contract";
import { comments, members, posts, prepared } from "@isego/database";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { literal } from "../feed/picks";
import { presentProfile, profileColumns } from "../members/profiles";
import { canOpenPost } from "../posts/get-post";
import { isBlockBetween, isReadable } from "../visibility";
import { matches, searchQuery } from "./pick-matches";
import { parseSearch } from "./terms";

const OFFERED = 10;
const LATEST_COMMENTS = 500;

const postId = sql.placeholder("postId");

const inThread = sql`
  select author_id, max(created_at) as latest from (
    select author_id, created_at from posts where id = ${postId} and ${isReadable(posts)}
    union all (
      select author_id, created_at from comments
      where post_id = (select id from posts where id = ${postId} and ${canOpenPost})
        and ${isReadable(comments)}
      order by created_at desc limit ${literal(LATEST_COMMENTS)}
    )
  ) written group by author_id order by latest desc`;

const followed = sql`select followee_id, created_at from follows where follower_id = ${param.viewerId}`;

const canBeMentioned = sql`members.id <> ${param.viewerId} and not ${isBlockBetween(members.id)}`;

/** Those of `circle`, which gives ids and times, whose name matches: the latest first. */
function offeredFrom(circle: SQL): SQL {
  return sql`
    select members.id, since from (${circle}) circle (id, since) join members using (id)
    where (${searchQuery} is null or ${matches(members.searchTerms)}) and ${canBeMentioned}
    order by since desc limit ${literal(OFFERED)}`;
}

const anyone = sql`
  select id, created_at from members
  where ${matches(members.searchTerms)} and ${canBeMentioned} limit ${literal(OFFERED)}`;

const offers = sql`(
  select distinct on (id) * from (
    select 1 as circle, * from (${offeredFrom(inThread)}) writers
    union all select 2, * from (${offeredFrom(followed)}) followed
    union all select 3, * from (${anyone}) anyone
  ) offers order by id, circle
) offers`;

const findOffers = prepared((db) =>
  db
    .select(profileColumns)
    .from(members)
    .innerJoin(offers, eq(members.id, sql`offers.id`))
    .orderBy(sql`offers.circle, offers.since desc`)
    .limit(OFFERED),
);

export async function searchMentions(
  call: Call,
  input: CheckedInput<"searchMentions">,
): Promise<Answer<"searchMentions">> {
  const rows = await findOffers(call.db, {
    ...seenBy(call),
    searchQuery: parseSearch(input.q).searchQuery,
    postId: input.postId ?? null,
  });
  return { items: rows.map(presentProfile) };
}
