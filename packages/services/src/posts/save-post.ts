import { savedPosts } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { requireReadablePost } from "./get-post";

export async function savePost(call: Call, { id }: { id: string }): Promise<void> {
  await requireReadablePost(call, id);
  await call.db
    .insert(savedPosts)
    .values({ memberId: call.viewer.id, postId: id, createdAt: call.clock.now() })
    .onConflictDoNothing();
}

export async function unsavePost({ db, viewer }: Call, { id }: { id: string }): Promise<void> {
  await db
    .delete(savedPosts)
    .where(and(eq(savedPosts.memberId, viewer.id), eq(savedPosts.postId, id)));
}
