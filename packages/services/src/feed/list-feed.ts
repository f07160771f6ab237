import type { CheckedInput, Page, Post } from "@isego/contract";
import { follows, posts } from "@isego/database";
import { eq, gte, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Call } from "../core";
import { newestFirst } from "../core/paging";
import { param } from "../core/sql";
import { isListed, isLive, isSilenced } from "../visibility";
import { firstPageOf, pickNewest, shortcutOr } from "./picks";
import { postList, postTimeline } from "./post-list";

const POSTS_TO_SIFT = 2000;

/**
 * Sifting the site's newest posts is cheaper than asking each author from 300 follows on, or from
 * a thirtieth of the members, whose number is PostgreSQL's estimate.
 */
const manyFollows = sql`(select least(300, reltuples / 30) from pg_class where oid = 'members'::regclass)`;

const authorIds = sql`
  select followee_id from follows
  where follower_id = ${param.viewerId} and not ${isSilenced(follows.followeeId)}
  union all select ${param.viewerId}::uuid`;
const spaceIds = sql`select space_id from space_memberships where member_id = ${param.viewerId}`;

const newestOnSite = pickNewest(postTimeline, {
  where: [isLive(posts)],
  carry: [posts.authorId, posts.spaceId, posts.state],
  limit: POSTS_TO_SIFT,
});

const sifted = sql`
  select id, listed_at from (${newestOnSite}) posts
  where (select following_count from members where id = ${param.viewerId}) >= ${manyFollows}
    and (author_id in (${authorIds}) or space_id in (${spaceIds})) and ${isListed(posts)}`;

/**
 * The newest posts of some authors, or of some Spaces. Only a source whose latest post would make
 * the page can add to it, and nothing that is older than the last of those posts.
 */
function merged(source: AnyPgColumn, sourceIds: SQL): SQL {
  // `is true` keeps it a filter on the index scan. As a join, it would sort a source's every post.
  const ofSource = [eq(source, sql`source_id`), isLive(posts), sql`${isListed(posts)} is true`];
  const latestOfEach = sql`select * from (${sourceIds}) sources (source_id),
    lateral (${pickNewest(postTimeline, { where: ofSource, limit: 1 })}) latest`;
  const oldestTime = sql`(select case when count(*) = ${newestFirst.limit}
    then min(listed_at) else '-infinity' end from leaders)`;
  const contenders = pickNewest(postTimeline, {
    where: [...ofSource, gte(posts.createdAt, oldestTime)],
  });

  return sql`with leaders as (${firstPageOf(latestOfEach)})
    select contenders.* from leaders, lateral (${firstPageOf(contenders)}) contenders`;
}

const list = postList(
  shortcutOr(
    sifted,
    sql`(${merged(posts.authorId, authorIds)}) union (${merged(posts.spaceId, spaceIds)})`,
  ),
);

export function listFeed(call: Call, query: CheckedInput<"listFeed">): Promise<Page<Post>> {
  const { until, cursor } = query;
  return list(call, query, until && !cursor ? { beforeTime: new Date(until) } : {});
}
