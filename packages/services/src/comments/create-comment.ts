import { maxCommentDepth, Refusal, type CheckedInput, type Comment } from "@isego/contract";
import { comments, newId, preparedSql, transaction, type Transaction } from "@isego/database";
import { sql } from "drizzle-orm";
import type { Call } from "../core";
import { earlierIn } from "../core/idempotency";
import { lockMembers } from "../core/lock-members";
import { param } from "../core/sql";
import { checkMentions } from "../items/check-mentions";
import { countComment } from "../items/count-comment";
import { findLinks } from "../items/find-links";
import { lockLiveItem } from "../items/lock-item";
import { notify } from "../notifications/notify";
import { spendQuota } from "../quotas";
import { findPlace } from "./find-place";
import { getWrittenComment } from "./get-comment";

type Input = CheckedInput<"createComment">;

const value = sql.placeholder;

const findEarlier = earlierIn(comments, comments.authorId);

const insert = preparedSql(sql`
  insert into comments (id, author_id, post_id, parent_id, reply_to_id, path, depth, text, links,
    idempotency_key, created_at)
  values (${param.id}, ${param.viewerId}, ${value("postId")}, ${value("parentId")},
    ${value("replyToId")}, ${value("path")}, ${value("depth")}, ${value("text")}, ${value("links")},
    ${value("key")}, ${param.now})`);

/** Locks the post or comment that is answered, and gives its author and path. A post's is empty. */
async function lockAnswered(
  tx: Transaction,
  { id: postId, parentId }: Input,
  viewerId: string,
): Promise<{ authorId: string | null; path: string[] }> {
  const post = await lockLiveItem(tx, { type: "post", id: postId }, viewerId);
  if (post.blocked) throw new Refusal("blocked");
  if (!parentId) return { authorId: post.authorId, path: [] };

  const place = await findPlace(tx, parentId);
  if (place?.postId !== postId) throw new Refusal("not_found");
  const comment = await lockLiveItem(tx, { type: "comment", id: parentId }, viewerId);
  if (comment.blocked) throw new Refusal("blocked");
  return { authorId: comment.authorId, path: place.path };
}

export async function createComment(call: Call, input: Input): Promise<Comment> {
  const { id: postId, text, idempotencyKey: key } = input;
  const viewerId = call.viewer.id;
  const comment = { viewerId, postId, text, key, links: JSON.stringify(findLinks(text)) };

  const writtenId = await transaction(call.db, async (tx) => {
    await lockMembers(tx, viewerId);
    const earlierId = await findEarlier(tx, viewerId, key);
    if (earlierId) return earlierId;

    const now = call.clock.now();
    const mentioned = await checkMentions(tx, viewerId, text);
    const answered = await lockAnswered(tx, input, viewerId);
    await spendQuota(tx, "comments", viewerId, now);

    // Made under the post's lock, so that siblings sort in the order in which they appear.
    const id = newId();
    const ancestors = answered.path.slice(0, maxCommentDepth);
    await insert(tx, {
      ...comment,
      id,
      parentId: ancestors.at(-1) ?? null,
      replyToId: answered.path[maxCommentDepth] ?? null,
      path: [...ancestors, id],
      depth: ancestors.length,
      now,
    });
    await countComment(tx, id, 1);

    const subject = { actorId: viewerId, postId, commentId: id };
    await notify(tx, [answered.authorId], { kind: "reply", ...subject }, now);
    await notify(tx, mentioned, { kind: "mention", ...subject }, now);
    return id;
  });
  return getWrittenComment(call, writtenId);
}
