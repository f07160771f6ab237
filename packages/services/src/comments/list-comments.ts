import {
  id,
  invalidInput,
  pageSize,
  type CheckedInput,
  type Comment,
  type Page,
} from "@isego/contract";
import { comments, posts, type Statement } from "@isego/database";
import { asc, desc, eq, gt, lt, sql } from "drizzle-orm";
import { z } from "zod";
import type { Call } from "../core";
import { readCursor, toPage } from "../core/paging";
import { existsIn, isAnyOf, param, seenBy } from "../core/sql";
import { isInThread } from "../items/count-comment";
import { preparePageQuery } from "../items/select-list";
import { canOpenPost, requirePost } from "../posts/get-post";
import { afterPath, isBeneath, LAST_PATH } from "./paths";
import { commentColumns, presentPage, type CommentRow } from "./present-comments";

type Input = CheckedInput<"listComments">;
type Row = CommentRow & { grandparentId: string | null };

function pathOf(row: Row): string[] {
  return [row.grandparentId, row.parentId, row.id].filter((step) => step !== null);
}

const rowLimit = sql`${sql.placeholder("rowLimit")}::int`;
/** Null where branches are not cut, which `least` passes over. */
const perBranch = sql`${sql.placeholder("perBranch")}::int`;
const openBranch = sql`${afterPath}[:1]`;

/**
 * A page is the rest of the branch in which the last one ended, then the next branches. Their
 * reply counts tell how many rows of each fit, so no more replies are read than the page holds.
 */
function findPageBy(order: typeof asc, isPast: typeof gt): Statement<Row[]> {
  const pageIds = sql`array(
    with branches as (
      select id, path, least(reply_count, ${perBranch}) as replies from comments
      where post_id = ${param.id} and depth = 0 and ${isInThread}
        and ${isPast(comments.path, openBranch)}
      order by ${order(comments.path)} limit ${rowLimit}
    ), fitted as (
      select id, path, least(replies,
        ${rowLimit} + replies - sum(1 + replies) over (order by ${order(sql`path`)})) as room
      from branches
    )
    (select id from comments where ${isBeneath(openBranch, afterPath)} order by path
      limit greatest(${sql.placeholder("restOfBranch")}::int, 0))
    union all
    select id from fitted where room >= 0
    union all
    select reply.id from fitted, lateral (
      select id from comments where ${isBeneath(sql`fitted.path`)} order by path limit room
    ) reply where room > 0)`;

  const columns = { ...commentColumns, grandparentId: sql`path[depth - 1]` };
  // `is true` keeps `post_id` a filter. As an index condition, it would scan the whole thread.
  return preparePageQuery<Row>(
    columns,
    sql`from comments where ${isAnyOf(comments.id, pageIds)}
      and (post_id = ${param.id}) is true and ${existsIn(posts, eq(posts.id, param.id), canOpenPost)}
    order by ${order(sql`path[1]`)}, path limit ${rowLimit}`,
  );
}

const findPage = { oldest: findPageBy(asc, gt), newest: findPageBy(desc, lt) };

/** The post, how many replies of a cut branch have been given, then the path of the last row. */
const position = z.tuple([id, z.coerce.number().int().min(0).max(pageSize.max), id], id);

interface Start {
  afterPath: string[] | string;
  repliesGiven: number;
  restOfBranch: number;
}

function startOf(input: Input): Start {
  const { cursor, sort, limit, repliesPerBranch } = input;
  if (!cursor) {
    return { afterPath: sort === "oldest" ? [] : LAST_PATH, repliesGiven: 0, restOfBranch: 0 };
  }
  const [postId, repliesGiven, ...path] = readCursor(position, cursor);
  if (postId !== input.id) throw invalidInput({ cursor: "invalid" });
  const restOfBranch = repliesPerBranch === undefined ? limit + 1 : repliesPerBranch - repliesGiven;
  return { afterPath: path, repliesGiven, restOfBranch };
}

function countRepliesAtEnd(rows: CommentRow[], before: number): number {
  return rows.reduce((count, row) => (row.depth === 0 ? 0 : count + 1), before);
}

export async function listComments(call: Call, input: Input): Promise<Page<Comment>> {
  const { limit, repliesPerBranch = null } = input;

  const start = startOf(input);
  const rows = await findPage[input.sort](call.db, {
    ...seenBy(call),
    ...start,
    id: input.id,
    perBranch: repliesPerBranch,
    rowLimit: limit + 1,
  });

  // A post that the viewer can't open gives no rows either.
  if (rows.length === 0) await requirePost(call.db, input.id, call.viewer.id);

  const repliesGiven =
    repliesPerBranch === null ? 0 : countRepliesAtEnd(rows.slice(0, limit), start.repliesGiven);
  return presentPage(
    call.db,
    toPage(rows, limit, (last) => [input.id, repliesGiven, ...pathOf(last)]),
  );
}
