import { Refusal, type postRoutes } from "@isego/contract";
import type { Call, Handlers } from "../call";
import { add, find, inDays, type ItemRow } from "../state";
import { itemView, pageOf, postView, reactionsView } from "../views";
import { choose, postsWhere } from "./common";

export function findOwn<Row extends ItemRow>({ viewer }: Call, rows: Row[], id: string): Row {
  const row = find(rows, id);
  if (row.author !== viewer) throw new Refusal("forbidden");
  return row;
}

export const posts: Handlers<typeof postRoutes> = {
  listFeed: postsWhere(
    ({ author, space, createdAt }, { viewer }, { until = createdAt }) =>
      createdAt <= until &&
      (author === viewer || viewer.following.has(author.id) || viewer.joined.has(space?.id ?? "")),
  ),
  listDiscover: postsWhere(() => true),
  listMemberPosts: postsWhere(({ author }, _call, { id }) => author.id === id),
  listSpacePosts: postsWhere(({ space }, _call, { id }) => space?.id === id),
  listSavedPosts: postsWhere(({ id }, { viewer }) => viewer.saved.has(id)),

  createPost(call, { text, spaceId }) {
    const { state, viewer } = call;
    const space = spaceId ? { id: spaceId, name: find(state.spaces, spaceId).name } : null;
    const untouched = { editedAt: null, revisions: [], reactions: new Map() };
    return postView(call, add(state.posts, { ...untouched, author: viewer, text, space }));
  },
  getPost: (call, { id }) => postView(call, find(call.state.posts, id)),
  editPost(call, { id, text }) {
    const post = findOwn(call, call.state.posts, id);
    const { mentions } = itemView(call, post);
    post.revisions.unshift({
      text: post.text ?? "",
      mentions,
      createdAt: post.editedAt ?? post.createdAt,
    });
    return postView(call, Object.assign(post, { text, editedAt: inDays(0) }));
  },
  deletePost(call, { id }) {
    findOwn(call, call.state.posts, id).text = null;
  },
  listRevisions: ({ state }, input) => pageOf(find(state.posts, input.id).revisions, input),

  setReaction(call, { id, kind }) {
    const post = find(call.state.posts, id);
    post.reactions.set(call.viewer, kind);
    return reactionsView(call, post);
  },
  savePost: choose("saved", "add"),
  unsavePost: choose("saved", "delete"),
  muteConversation: choose("mutedPosts", "add"),
  unmuteConversation: choose("mutedPosts", "delete"),
};
