import type { Author, Comment, Item, Page } from "@isego/contract";
import { comments, type Queryable } from "@isego/database";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { itemColumns } from "../items/item-columns";
import { itemPresenter, type ItemRow } from "../items/item-presenter";
import { authorOf } from "../standing";
import { isReadable, isSilenced } from "../visibility";

const answered = alias(comments, "answered");
const answeredAuthor = sql`(select ${authorOf(answered.authorId)} from ${comments} answered
  where ${eq(answered.id, comments.replyToId)} and ${isReadable(answered)})`;

/** Select these from `comments`, and hand the rows to `presentComments`. */
export const commentColumns = {
  ...itemColumns(comments),
  postId: comments.postId,
  parentId: comments.parentId,
  replyTo: sql<Author | null>`case when ${comments.replyToId} is not null then ${answeredAuthor} end`,
  depth: comments.depth,
  replyCount: comments.replyCount,
  muted: isSilenced(comments.authorId),
};

export type CommentRow = ItemRow & Omit<Comment, keyof Item>;

export async function presentComments(db: Queryable, rows: CommentRow[]): Promise<Comment[]> {
  const presentItem = await itemPresenter(db, rows);
  // A spread would be several times slower, as in `presentPosts`.
  return rows.map((row) =>
    Object.assign(presentItem(row), {
      postId: row.postId,
      parentId: row.parentId,
      replyTo: row.readable ? row.replyTo : null,
      depth: row.depth,
      replyCount: row.replyCount,
      // A folded placeholder would hint at its author.
      muted: row.readable && row.muted,
    }),
  );
}

export async function presentPage(db: Queryable, page: Page<CommentRow>): Promise<Page<Comment>> {
  return { ...page, items: await presentComments(db, page.items) };
}
