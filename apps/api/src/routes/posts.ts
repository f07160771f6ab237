import type { postRoutes } from "@isego/contract";
import { createPost, deletePost, editPost, getPost } from "@isego/services/posts";
import type { Handlers } from "../http/bind-routes";

export const postHandlers: Partial<Handlers<typeof postRoutes>> = {
  createPost,
  deletePost,
  editPost,
  getPost,
};
