import { Refusal, type ItemState, type ItemType } from "@isego/contract";
import { comments, posts, prepared, type Statement, type Transaction } from "@isego/database";
import { eq } from "drizzle-orm";
import { param } from "../core/sql";
import { isBlockBetween, isLive, isReadable } from "../visibility";

export const itemTables = { post: posts, comment: comments };

export interface ItemRef {
  type: ItemType;
  id: string;
}

interface ItemFacts {
  /** A post's own id, or that of the post above a comment. */
  postId: string;
  authorId: string | null;
  text: string | null;
  state: ItemState;
  live: boolean;
  readable: boolean;
  /** A block stands between the viewer and its author. */
  blocked: boolean;
}

export type LockedItem = ItemRef & ItemFacts;

function lockOne(type: ItemType): Statement<ItemFacts[]> {
  const table = itemTables[type];
  return prepared((db) =>
    db
      .select({
        postId: type === "post" ? posts.id : comments.postId,
        authorId: table.authorId,
        text: table.text,
        state: table.state,
        live: isLive(table),
        readable: isReadable(table),
        blocked: isBlockBetween(table.authorId),
      })
      .from(table)
      .where(eq(table.id, param.id))
      .for("no key update"),
  );
}

const lock = { post: lockOne("post"), comment: lockOne("comment") };

const lockPostAbove = prepared((db) =>
  db
    .select({ id: posts.id })
    .from(posts)
    .where(
      eq(
        posts.id,
        db.select({ id: comments.postId }).from(comments).where(eq(comments.id, param.id)),
      ),
    )
    .for("no key update"),
);

/**
 * Locks an item in any state; a job has no viewer. A comment's post is locked before it, so all
 * changes to one thread and its counters take turns. Lock members first.
 */
export async function lockItem(
  tx: Transaction,
  { type, id }: ItemRef,
  viewerId: string | null = null,
): Promise<LockedItem> {
  if (type === "comment") await lockPostAbove(tx, { id });
  const [facts] = await lock[type](tx, { id, viewerId });
  if (!facts) throw new Refusal("not_found");
  return { type, id, ...facts };
}

/** Locks an item to react or reply to it, or to report it. A block is for the caller to weigh. */
export async function lockLiveItem(
  tx: Transaction,
  ref: ItemRef,
  viewerId: string,
): Promise<LockedItem & { text: string }> {
  const { text, ...item } = await lockItem(tx, ref, viewerId);
  if (!item.live || !item.readable || text === null) throw new Refusal("not_found");
  return { ...item, text };
}

/** Locks an item, in any state, for a change that only its author may make. */
export async function lockOwnItem(
  tx: Transaction,
  ref: ItemRef,
  viewerId: string,
): Promise<LockedItem> {
  const item = await lockItem(tx, ref, viewerId);
  if (item.authorId !== viewerId) throw new Refusal(item.readable ? "forbidden" : "not_found");
  return item;
}
