import { z } from "zod";
import { maxCommentDepth, pageSize, textRules } from "../limits";
import { defineRoutes, listOf } from "../route";
import { author, count, id, item, memberText, pageQuery } from "../shapes";

const comment = item
  .extend({
    postId: id,
    parentId: id.nullable(),
    /** Whom it answers, where that comment was too deep to be its parent. */
    replyTo: author.nullable(),
    depth: count.max(maxCommentDepth),
    /** The rows that the thread shows beneath it, at any depth, placeholders included. */
    replyCount: count,
    /** The viewer has muted or blocked its author, so the app folds it. */
    muted: z.boolean(),
  })
  .meta({ id: "Comment" });
export type Comment = z.infer<typeof comment>;

export const commentRoutes = defineRoutes({
  listComments: {
    ...listOf(comment),
    path: "/posts/:id/comments",
    summary: "A thread, flat, in reading order",
    query: pageQuery.extend({
      sort: z.enum(["oldest", "newest"]).default("oldest"),
      repliesPerBranch: z.coerce.number<number>().int().min(0).max(pageSize.max).optional(),
    }),
  },
  listReplies: {
    ...listOf(comment),
    path: "/comments/:id/replies",
    summary: "Everything beneath a comment, flat, in reading order",
    query: pageQuery.extend({
      /** Start just past this comment, even if it was deleted since. A `cursor` wins over it. */
      after: id.optional(),
    }),
  },
  listMemberComments: {
    ...listOf(comment),
    path: "/members/:id/comments",
    summary: "A member's comments, newest first",
  },
  createComment: {
    method: "post",
    path: "/posts/:id/comments",
    summary: "Comment on a post, or reply to a comment",
    access: "goodStanding",
    body: z.object({ text: memberText(textRules.comment), parentId: id.nullish() }),
    idempotent: true,
    status: 201,
    response: comment,
  },
  getComment: {
    method: "get",
    path: "/comments/:id",
    summary: "One comment with its ancestors, outermost first",
    access: "sworn",
    response: comment.extend({ ancestors: z.array(comment) }),
  },
  deleteComment: {
    method: "delete",
    path: "/comments/:id",
    summary: "Delete one's own comment",
    access: "sworn",
  },
});
