import type { postRoutes } from "@isego/contract";
import {
  listDiscover,
  listFeed,
  listMemberPosts,
  listSavedPosts,
  listSpacePosts,
} from "@isego/services/feed";
import {
  createPost,
  deletePost,
  editPost,
  getPost,
  listRevisions,
  muteConversation,
  savePost,
  setReaction,
  unmuteConversation,
  unsavePost,
} from "@isego/services/posts";
import type { Handlers } from "../http/bind-routes";

export const postHandlers: Handlers<typeof postRoutes> = {
  createPost,
  deletePost,
  editPost,
  getPost,
  listDiscover,
  listFeed,
  listMemberPosts,
  listRevisions,
  listSavedPosts,
  listSpacePosts,
  muteConversation,
  savePost,
  setReaction,
  unmuteConversation,
  unsavePost,
};
