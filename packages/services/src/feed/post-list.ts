import type { Page, PageQuery, Post } from "@isego/contract";
import { posts } from "@isego/database";
import { sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { seenBy } from "../core/sql";
import { preparePageQuery } from "../items/select-list";
import { postColumns, presentPosts, type PostRow } from "../posts/present-posts";
import { pickedPage, type Timeline } from "./picks";

export const postTimeline: Timeline = { table: posts, id: posts.id, time: posts.createdAt };

/** `values` fills the placeholders that are the picks' own. */
export type PostList = (call: Call, query: PageQuery, values?: object) => Promise<Page<Post>>;

export function postList(picks: SQL): PostList {
  const findPage = preparePageQuery<PostRow & { listedAt: string }>(
    { ...postColumns, listedAt: pickedPage.listedAt },
    sql`from posts join ${pickedPage.of(picks)} on posts.id = ${pickedPage.id}
    order by ${pickedPage.order}`,
  );

  return async (call, query, values) => {
    const rows = await findPage(call.db, {
      ...seenBy(call),
      ...newestFirst.values(query),
      ...values,
    });
    const page = toPage(rows, query.limit, ({ id, listedAt }) =>
      newestFirst.position({ id, createdAt: listedAt }),
    );
    return { ...page, items: await presentPosts(call.db, page.items) };
  };
}
