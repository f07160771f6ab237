import { postRevisions, transaction } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { lockOwnItem } from "../items/lock-item";
import { setItemState } from "../items/set-item-state";

export async function deletePost({ db, viewer }: Call, { id }: { id: string }): Promise<void> {
  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const post = await lockOwnItem(tx, { type: "post", id }, viewer.id);
    await setItemState(tx, post, { state: "deleted" });
    await tx.delete(postRevisions).where(eq(postRevisions.postId, id));
  });
}
