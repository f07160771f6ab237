import type { Item, Post, ReactionKind } from "@isego/contract";
import { posts, reactions, savedPosts, spaces, type Queryable } from "@isego/database";
import { eq, sql } from "drizzle-orm";
import { existsIn, isoTime, param } from "../core/sql";
import { itemColumns } from "../items/item-columns";
import { itemPresenter, type ItemRow } from "../items/item-presenter";
import { hasMutedConversation } from "../visibility";

/** Select these from `posts`, and hand the rows to `presentPosts`. */
export const postColumns = {
  ...itemColumns(posts),
  space: sql<Post["space"]>`(select json_build_object('id', spaces.id, 'name', spaces.name)
    from ${spaces} where ${eq(spaces.id, posts.spaceId)})`,
  editedAt: isoTime(posts.editedAt),
  agree: posts.agreeCount,
  disagree: posts.disagreeCount,
  insightful: posts.insightfulCount,
  thanks: posts.thanksCount,
  myReaction: sql<ReactionKind | null>`(select kind from ${reactions}
    where ${eq(reactions.memberId, param.viewerId)} and ${eq(reactions.postId, posts.id)})`,
  commentCount: posts.commentCount,
  saved: existsIn(
    savedPosts,
    eq(savedPosts.memberId, param.viewerId),
    eq(savedPosts.postId, posts.id),
  ),
  conversationMuted: hasMutedConversation(param.viewerId, posts.id),
};

export type PostRow = ItemRow & Post["reactions"] & Omit<Post, keyof Item | "reactions">;

const NO_REACTIONS = { agree: 0, disagree: 0, insightful: 0, thanks: 0 };

function countsOf({ agree, disagree, insightful, thanks }: PostRow): Post["reactions"] {
  return { agree, disagree, insightful, thanks };
}

export async function presentPosts(db: Queryable, rows: PostRow[]): Promise<Post[]> {
  const presentItem = await itemPresenter(db, rows);
  // Adding fields after a spread is many times slower in V8.
  return rows.map((row) =>
    Object.assign(presentItem(row), {
      space: row.readable ? row.space : null,
      editedAt: row.readable ? row.editedAt : null,
      reactions: row.readable ? countsOf(row) : NO_REACTIONS,
      myReaction: row.readable ? row.myReaction : null,
      commentCount: row.commentCount,
      saved: row.readable && row.saved,
      conversationMuted: row.conversationMuted,
    }),
  );
}
