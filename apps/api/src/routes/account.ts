import type { accountRoutes } from "@isego/contract";
import { getMe, updateMe } from "@isego/services/account";
import { cancelDeletion, requestDeletion } from "@isego/services/deletion";
import { exportData } from "@isego/services/export";
import type { Handlers } from "../http/bind-routes";

export const accountHandlers: Handlers<typeof accountRoutes> = {
  cancelDeletion,
  exportData,
  getMe,
  requestDeletion,
  updateMe,
};
