import { comments, transaction, type Transaction } from "@isego/database";
import { and, eq, ne } from "drizzle-orm";
import type { Call } from "../core";
import { lockItem, lockOwnItem } from "../items/lock-item";
import { setItemState } from "../items/set-item-state";

export async function deleteComment({ db, viewer }: Call, { id }: { id: string }): Promise<void> {
  await transaction(db, async (tx) => {
    const comment = await lockOwnItem(tx, { type: "comment", id }, viewer.id);
    await setItemState(tx, comment, { state: "deleted" });
  });
}

/** Deletes all of a member's comments, hidden ones too. Hold the member's lock. */
export async function eraseCommentsOf(tx: Transaction, memberId: string): Promise<void> {
  const written = await tx
    .select({ id: comments.id })
    .from(comments)
    .where(and(eq(comments.authorId, memberId), ne(comments.state, "deleted")))
    .orderBy(comments.postId);
  for (const { id } of written) {
    await setItemState(tx, await lockItem(tx, { type: "comment", id }), { state: "deleted" });
  }
}
