import { Refusal, type Post } from "@isego/contract";
import { posts, prepared, preparedJson, type Queryable } from "@isego/database";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { selectList } from "../items/select-list";
import { isReadable } from "../visibility";
import { postColumns, presentPosts, type PostRow } from "./present-posts";

/** The viewer can open the `posts` row at hand and its thread, if only as a placeholder. */
export const canOpenPost: SQL<boolean> = sql`(${isReadable(posts)} or ${posts.state} = 'hidden'
  or (${posts.state} = 'deleted' and ${posts.commentCount} > 0))`;

const isAskedFor = and(eq(posts.id, param.id), canOpenPost);
const findPost = preparedJson<PostRow>(
  sql`select ${selectList(postColumns)} from posts where ${isAskedFor}`,
);
const findAccess = prepared((db) =>
  db.select({ readable: postColumns.readable }).from(posts).where(isAskedFor),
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
