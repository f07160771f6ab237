import type { commentRoutes } from "@isego/contract";
import {
  createComment,
  deleteComment,
  getComment,
  listComments,
  listMemberComments,
  listReplies,
} from "@isego/services/comments";
import type { Handlers } from "../http/bind-routes";

export const commentHandlers: Handlers<typeof commentRoutes> = {
  createComment,
  deleteComment,
  getComment,
  listComments,
  listMemberComments,
  listReplies,
};
