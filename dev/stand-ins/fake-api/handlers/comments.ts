import { maxCommentDepth, type Comment, type commentRoutes } from "@isego/contract";
import type { Call, Handlers } from "../call";
import { add, find, type CommentRow } from "../state";
import { commentView, pageOf, repliesTo } from "../views";
import { commentsWhere } from "./common";
import { findOwn } from "./posts";

const views = (call: Call, rows: CommentRow[]): Comment[] =>
  rows.map((row) => commentView(call, row));

export const comments: Handlers<typeof commentRoutes> = {
  listComments(call, { id, sort, repliesPerBranch, ...page }) {
    const roots = call.state.comments.filter(
      ({ postId, ancestors }) => postId === id && ancestors.length === 0,
    );
    if (sort === "oldest") roots.reverse();
    const rows = roots.flatMap((root) => [
      root,
      ...repliesTo(call.state, root).slice(0, repliesPerBranch),
    ]);
    return pageOf(views(call, rows), page);
  },
  listReplies(call, { id, after, ...page }) {
    const replies = views(call, repliesTo(call.state, find(call.state.comments, id)));
    return pageOf(replies.slice(replies.findIndex((reply) => reply.id === after) + 1), page);
  },
  listMemberComments: commentsWhere(({ author }, _call, { id }) => author.id === id),

  createComment(call, { id, text, parentId }) {
    const { state, viewer } = call;
    const parent = parentId && find(state.comments, parentId);
    const ancestors = parent ? [...parent.ancestors, parent].slice(0, maxCommentDepth) : [];
    const postId = find(state.posts, id).id;
    return commentView(call, add(state.comments, { author: viewer, text, postId, ancestors }));
  },
  getComment(call, { id }) {
    const comment = find(call.state.comments, id);
    return { ...commentView(call, comment), ancestors: views(call, comment.ancestors) };
  },
  deleteComment(call, { id }) {
    findOwn(call, call.state.comments, id).text = null;
  },
};
