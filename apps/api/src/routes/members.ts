import type { memberRoutes } from "@isego/contract";
import {
  block,
  follow,
  getProfile,
  listBlocked,
  listFollowers,
  listFollowing,
  listMuted,
  mute,
  unblock,
  unfollow,
  unmute,
} from "@isego/services/members";
import type { Handlers } from "../http/bind-routes";

export const memberHandlers: Handlers<typeof memberRoutes> = {
  block,
  follow,
  getProfile,
  listBlocked,
  listFollowers,
  listFollowing,
  listMuted,
  mute,
  unblock,
  unfollow,
  unmute,
};
