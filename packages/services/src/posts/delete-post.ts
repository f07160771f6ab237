import {
  postRevisions,
  posts,
  postSearchEntries,
  transaction,
  type Transaction,
} from "@isego/database";
import { eq, inArray } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { lockOwnItem } from "../items/lock-item";
import { deletedItem, setItemState } from "../items/set-item-state";

export async function deletePost({ db, viewer }: Call, { id }: { id: string }): Promise<void> {
  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const post = await lockOwnItem(tx, { type: "post", id }, viewer.id);
    await setItemState(tx, post, { state: "deleted" });
    await tx.delete(postRevisions).where(eq(postRevisions.postId, id));
  });
}

/** Deletes every post of a member who is about to be erased. Hold the member's lock. */
export async function erasePostsOf(tx: Transaction, memberId: string): Promise<void> {
  const isTheirs = eq(posts.authorId, memberId);
  const theirIds = tx.select({ id: posts.id }).from(posts).where(isTheirs);
  await tx.update(posts).set(deletedItem).where(isTheirs);
  await tx.delete(postRevisions).where(inArray(postRevisions.postId, theirIds));
  await tx.delete(postSearchEntries).where(inArray(postSearchEntries.postId, theirIds));
}
