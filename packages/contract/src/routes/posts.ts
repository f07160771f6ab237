import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes, listOf } from "../route";
import { count, id, instant, item, memberText, mention, pageQuery } from "../shapes";

export const reactionKinds = ["agree", "disagree", "insightful", "thanks"] as const;
export type ReactionKind = (typeof reactionKinds)[number];
const reactionKind = z.enum(reactionKinds);

const reactionState = z.object({
  reactions: z.record(reactionKind, count),
  myReaction: reactionKind.nullable(),
});
export type ReactionState = z.infer<typeof reactionState>;

export const post = item
  .extend({
    space: z.object({ id, name: z.string() }).nullable(),
    editedAt: instant.nullable(),
    ...reactionState.shape,
    commentCount: count,
    saved: z.boolean(),
    conversationMuted: z.boolean(),
  })
  .meta({ id: "Post" });
export type Post = z.infer<typeof post>;

const revision = z.object({ text: z.string(), mentions: z.array(mention), createdAt: instant });
export type Revision = z.infer<typeof revision>;

const text = memberText(textRules.post);

export const postRoutes = defineRoutes({
  listFeed: {
    ...listOf(post),
    path: "/feed",
    summary: "Own, followed and joined Spaces' posts",
    query: pageQuery.extend({
      until: instant
        .optional()
        .meta({ description: "Without a cursor, leaves out what is newer than this" }),
    }),
  },
  listDiscover: { ...listOf(post), path: "/discover", summary: "Everyone's posts" },
  listMemberPosts: { ...listOf(post), path: "/members/:id/posts", summary: "A member's posts" },
  listSpacePosts: { ...listOf(post), path: "/spaces/:id/posts", summary: "A Space's posts" },
  listSavedPosts: { ...listOf(post), path: "/me/saved", summary: "The caller's saved posts" },
  createPost: {
    method: "post",
    path: "/posts",
    summary: "Publish a post",
    access: "goodStanding",
    body: z.object({ text, spaceId: id.nullish() }),
    idempotent: true,
    status: 201,
    response: post,
  },
  getPost: {
    method: "get",
    path: "/posts/:id",
    summary: "One post",
    access: "sworn",
    response: post,
  },
  editPost: {
    method: "patch",
    path: "/posts/:id",
    summary: "Edit one's own post",
    access: "goodStanding",
    body: z.object({ text }),
    response: post,
  },
  deletePost: {
    method: "delete",
    path: "/posts/:id",
    summary: "Delete one's own post",
    access: "sworn",
  },
  listRevisions: {
    ...listOf(revision),
    path: "/posts/:id/revisions",
    summary: "A post's earlier versions, newest first",
  },
  setReaction: {
    method: "put",
    path: "/posts/:id/reaction",
    summary: "Set the caller's reaction, or clear it with null",
    access: "goodStanding",
    body: z.object({ kind: reactionKind.nullable() }),
    response: reactionState,
  },
  savePost: { method: "put", path: "/posts/:id/save", summary: "Save a post", access: "sworn" },
  unsavePost: { method: "delete", path: "/posts/:id/save", summary: "Unsave it", access: "sworn" },
  muteConversation: {
    method: "put",
    path: "/posts/:id/mute",
    summary: "Stop a conversation's notifications",
    access: "sworn",
  },
  unmuteConversation: {
    method: "delete",
    path: "/posts/:id/mute",
    summary: "Resume a conversation's notifications",
    access: "sworn",
  },
});
