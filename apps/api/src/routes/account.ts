import type { accountRoutes } from "@isego/contract";
import { getMe, updateMe } from "@isego/services/account";
import { cancelDeletion, requestDeletion } from "@isego/services/deletion";
import type { Handlers } from "../http/bind-routes";

export const accountHandlers: Partial<Handlers<typeof accountRoutes>> = {
  cancelDeletion,
  getMe,
  requestDeletion,
  updateMe,
};
