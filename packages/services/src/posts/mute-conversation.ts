import { mutedConversations } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { requirePost } from "./get-post";

export async function muteConversation(
  { db, viewer }: Call,
  { id }: { id: string },
): Promise<void> {
  await requirePost(db, id, viewer.id);
  await db
    .insert(mutedConversations)
    .values({ memberId: viewer.id, postId: id })
    .onConflictDoNothing();
}

export async function unmuteConversation(
  { db, viewer }: Call,
  { id }: { id: string },
): Promise<void> {
  await db
    .delete(mutedConversations)
    .where(and(eq(mutedConversations.memberId, viewer.id), eq(mutedConversations.postId, id)));
}
