import { members, postSearchEntries, type Transaction } from "@isego/database";
import { eq, sql } from "drizzle-orm";
import { countComment } from "./count-comment";
import { itemTables, type LockedItem } from "./lock-item";

type StateChange =
  { state: "visible" | "under_review" | "deleted" } | { state: "hidden"; hiddenUnder: string };

/** What is left of a deleted post or comment. */
export const deletedItem = { state: "deleted" as const, text: null, links: [], hiddenUnder: null };

async function withdrawPost(tx: Transaction, { id, authorId }: LockedItem): Promise<void> {
  await tx.delete(postSearchEntries).where(eq(postSearchEntries.postId, id));
  if (authorId === null) return;
  await tx
    .update(members)
    .set({ postCount: sql`${members.postCount} - 1` })
    .where(eq(members.id, authorId));
}

/**
 * Moves an item to another state, with its counters and its search entry. Nothing comes back: a
 * hidden item can only be deleted. To hide or delete a post, hold its author's lock too.
 */
export async function setItemState(
  tx: Transaction,
  item: LockedItem,
  change: StateChange,
): Promise<void> {
  const deleting = change.state === "deleted";
  if (!item.live && !deleting) return;

  const table = itemTables[item.type];
  await tx
    .update(table)
    .set(deleting ? deletedItem : change)
    .where(eq(table.id, item.id));

  if (item.live && (deleting || change.state === "hidden")) {
    await (item.type === "post" ? withdrawPost(tx, item) : countComment(tx, item.id, -1));
  }
}
