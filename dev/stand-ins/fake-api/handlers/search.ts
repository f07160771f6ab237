import { pageSize, samenessKey, type CheckedInput, type searchRoutes } from "@isego/contract";
import type { Handlers } from "../call";
import { membersWhere, postsWhere, spacesWhere } from "./common";

const firstPage = { limit: pageSize.default };

const holds = (text: string | null, q: string): boolean =>
  samenessKey(text ?? "").includes(samenessKey(q));

const searchMembers = membersWhere<CheckedInput<"searchMembers">>(({ displayName }, _call, { q }) =>
  holds(displayName, q),
);

const unfollowedAuthors = membersWhere(
  (member, { state, viewer }) =>
    member !== viewer &&
    !viewer.following.has(member.id) &&
    state.posts.some(({ author }) => author === member),
);
const unjoinedSpaces = spacesWhere(({ id }, { viewer }) => !viewer.joined.has(id));

export const search: Handlers<typeof searchRoutes> = {
  searchMembers,
  searchPosts: postsWhere(({ text }, _call, { q }) => holds(text, q)),
  searchSpaces: spacesWhere(({ name }, _call, { q }) => holds(name, q)),
  searchMentions: (call, { q }) => ({ items: searchMembers(call, { ...firstPage, q }).items }),
  getSuggestions: (call) => ({
    members: unfollowedAuthors(call, firstPage).items,
    spaces: unjoinedSpaces(call, firstPage).items,
  }),
};
