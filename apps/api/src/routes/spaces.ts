import type { spaceRoutes } from "@isego/contract";
import {
  createSpace,
  editSpace,
  getSpace,
  joinSpace,
  leaveSpace,
  listMySpaces,
  listSpaceMembers,
  listSpaces,
} from "@isego/services/spaces";
import type { Handlers } from "../http/bind-routes";

export const spaceHandlers: Handlers<typeof spaceRoutes> = {
  createSpace,
  editSpace,
  getSpace,
  joinSpace,
  leaveSpace,
  listMySpaces,
  listSpaceMembers,
  listSpaces,
};
