import type { Answer } from "@isego/contract";
import { members, posts, prepared, spaces } from "@isego/database";
import { and, eq, ne, not, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { literal } from "../feed/picks";
import { presentProfile, profileColumns } from "../members/profiles";
import { presentSpace, spaceColumns } from "../spaces/get-space";
import { isBlockBetween, isListed } from "../visibility";

const SUGGESTED = 10;
const ROWS_TO_SIFT = 300;

const latestPosts = sql`(select author_id, space_id, created_at from posts where ${isListed(posts)}
  order by created_at desc limit ${literal(ROWS_TO_SIFT)}) latest`;

/** `events` gives ids and times; this gives each id once, with the last of its times. */
function lastActive(events: SQL): SQL {
  return sql`(select id, max(at) as at from (${events}) events (id, at)
    group by id order by at desc) active`;
}

const findMembers = prepared((db) =>
  db
    .select(profileColumns)
    .from(members)
    .innerJoin(
      lastActive(sql`select author_id, created_at from ${latestPosts}`),
      eq(members.id, sql`active.id`),
    )
    .where(
      and(
        ne(members.id, param.viewerId),
        not(profileColumns.following),
        not(isBlockBetween(members.id)),
      ),
    )
    .orderBy(sql`active.at desc`)
    .limit(SUGGESTED),
);

// Being founded counts as activity, so a Space is offered before its first post.
const spaceEvents = sql`select space_id, created_at from ${latestPosts}
  union all (select id, created_at from spaces order by created_at desc limit ${literal(ROWS_TO_SIFT)})`;

const findSpaces = prepared((db) =>
  db
    .select(spaceColumns)
    .from(spaces)
    .innerJoin(lastActive(spaceEvents), eq(spaces.id, sql`active.id`))
    .where(not(spaceColumns.joined))
    .orderBy(sql`active.at desc`)
    .limit(SUGGESTED),
);

/** Whoever and whatever was active last. Like every list here, it isn't ranked by popularity. */
export async function getSuggestions(call: Call): Promise<Answer<"getSuggestions">> {
  const [memberRows, spaceRows] = await Promise.all([
    findMembers(call.db, seenBy(call)),
    findSpaces(call.db, seenBy(call)),
  ]);
  return { members: memberRows.map(presentProfile), spaces: spaceRows.map(presentSpace) };
}
