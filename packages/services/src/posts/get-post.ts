import { Refusal, type Post } from "@isego/contract";
import { posts, prepared, preparedJson, type Queryable } from "@isego/database";
import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { selectList } from "../items/select-list";
import { isReadable } from "../visibility";
import { postColumns, presentPosts, type PostRow } from "./present-posts";

/** The viewer may read the thread of the current `posts` row, which may itself be a placeholder. */
export const canOpenPost: SQL<boolean> = sql`(${isReadable(posts)} or ${posts.state} = 'hidden'
  or (${posts.state} = 'deleted' and ${posts.commentCount} > 0))`;

// A juror gets the post under review as a placeholder with an empty thread, because the author's
// comments in that thread would identify them.
const isRequestedPost = and(
  eq(posts.id, param.id),
  or(canOpenPost, eq(posts.state, "under_review")),
);
const commentCount = sql`case when ${canOpenPost} then ${posts.commentCount} else 0 end`;

const findPost = preparedJson<PostRow>(
  sql`select ${selectList({ ...postColumns, commentCount })} from posts where ${isRequestedPost}`,
);
const findAccess = prepared((db) =>
  db.select({ readable: postColumns.readable }).from(posts).where(isRequestedPost),
);

export async function getPost(call: Call, { id }: { id: string }): Promise<Post> {
  const [post] = await presentPosts(call.db, await findPost(call.db, { ...seenBy(call), id }));
  if (!post) throw new Refusal("not_found");
  return post;
}

/** Refuses exactly where `getPost` does. */
export async function requirePost(db: Queryable, id: string, viewerId: string): Promise<void> {
  const [post] = await findAccess(db, { id, viewerId });
  if (!post) throw new Refusal("not_found");
}

/** Refuses a placeholder too. */
export async function requireReadablePost({ db, viewer }: Call, id: string): Promise<void> {
  const [post] = await findAccess(db, { id, viewerId: viewer.id });
  if (!post?.readable) throw new Refusal("not_found");
}
