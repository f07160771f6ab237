import { ceilings, Refusal, type CheckedInput, type Post } from "@isego/contract";
import {
  postRevisions,
  posts,
  postSearchEntries,
  transaction,
  type Transaction,
} from "@isego/database";
import { eq, sql } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { checkMentions } from "../items/check-mentions";
import { findLinks } from "../items/find-links";
import { lockOwnItem } from "../items/lock-item";
import { notify } from "../notifications/notify";
import { searchTermsOf } from "../search/terms";
import { getPost } from "./get-post";

async function keepRevision(tx: Transaction, postId: string, text: string): Promise<void> {
  const edits = await tx.$count(postRevisions, eq(postRevisions.postId, postId));
  if (edits >= ceilings.postEdits) throw new Refusal("rate_limited", { limit: "postEdits" });

  const writtenAt = sql`(select coalesce(edited_at, created_at) from posts where id = ${postId})`;
  await tx.insert(postRevisions).values({ postId, text, createdAt: writtenAt });
}

export async function editPost(call: Call, { id, text }: CheckedInput<"editPost">): Promise<Post> {
  const viewerId = call.viewer.id;

  await transaction(call.db, async (tx) => {
    await lockMembers(tx, viewerId);
    const post = await lockOwnItem(tx, { type: "post", id }, viewerId);
    if (post.text === null) throw new Refusal("not_found");
    if (post.state === "under_review") throw new Refusal("under_review");
    if (post.state === "hidden") throw new Refusal("already_judged");
    if (post.text === text) return;

    const now = call.clock.now();
    const mentioned = await checkMentions(tx, viewerId, text, post.text);
    await keepRevision(tx, id, post.text);
    await tx
      .update(posts)
      .set({ text, links: findLinks(text), editedAt: now })
      .where(eq(posts.id, id));
    await tx
      .update(postSearchEntries)
      .set({ searchTerms: searchTermsOf(text) })
      .where(eq(postSearchEntries.postId, id));
    await notify(tx, mentioned, { kind: "mention", actorId: viewerId, postId: id }, now);
  });
  return getPost(call, { id });
}
