import { Refusal, samenessKey, type spaceRoutes } from "@isego/contract";
import type { Handlers } from "../call";
import { add, find } from "../state";
import { spaceView } from "../views";
import { choose, membersWhere, spacesWhere } from "./common";

export const spaces: Handlers<typeof spaceRoutes> = {
  listSpaces: spacesWhere(() => true),
  listMySpaces: spacesWhere(({ id }, { viewer }) => viewer.joined.has(id)),
  listSpaceMembers: membersWhere(({ joined }, _call, { id }) => joined.has(id)),

  createSpace(call, { name, description }) {
    const { state, viewer } = call;
    if (state.spaces.some((space) => samenessKey(space.name) === samenessKey(name))) {
      throw new Refusal("name_taken");
    }
    const space = add(state.spaces, { name, description, organiser: viewer });
    viewer.joined.add(space.id);
    return spaceView(call, space);
  },
  getSpace: (call, { id }) => spaceView(call, find(call.state.spaces, id)),
  editSpace(call, { id, description }) {
    const space = find(call.state.spaces, id);
    if (space.organiser !== call.viewer) throw new Refusal("forbidden");
    return spaceView(call, Object.assign(space, { description }));
  },
  joinSpace: choose("joined", "add"),
  leaveSpace: choose("joined", "delete"),
};
