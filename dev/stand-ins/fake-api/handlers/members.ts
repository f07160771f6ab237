import type { memberRoutes } from "@isego/contract";
import type { Handlers } from "../call";
import { find } from "../state";
import { profileView } from "../views";
import { choose, membersWhere } from "./common";

export const members: Handlers<typeof memberRoutes> = {
  getProfile: (call, { id }) => profileView(call, find(call.state.members, id)),
  listFollowers: membersWhere((member, _call, { id }) => member.following.has(id)),
  listFollowing: membersWhere((member, { state }, { id }) =>
    find(state.members, id).following.has(member.id),
  ),
  listMuted: membersWhere(({ id }, { viewer }) => viewer.muted.has(id)),
  listBlocked: membersWhere(({ id }, { viewer }) => viewer.blocked.has(id)),
  follow: choose("following", "add"),
  unfollow: choose("following", "delete"),
  mute: choose("muted", "add"),
  unmute: choose("muted", "delete"),
  block: choose("blocked", "add"),
  unblock: choose("blocked", "delete"),
};
