import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes } from "../route";
import { id, memberText, pageOf, pageQuery } from "../shapes";
import { profile } from "./members";
import { post } from "./posts";
import { space } from "./spaces";

const q = memberText(textRules.search).default("");
const search = { method: "get", access: "sworn", query: pageQuery.extend({ q }) } as const;

export const searchRoutes = defineRoutes({
  searchPosts: { ...search, path: "/search/posts", summary: "Find posts", response: pageOf(post) },
  searchMembers: {
    ...search,
    path: "/search/members",
    summary: "Find members",
    response: pageOf(profile),
  },
  searchSpaces: {
    ...search,
    path: "/search/spaces",
    summary: "Find Spaces",
    response: pageOf(space),
  },
  searchMentions: {
    ...search,
    path: "/search/mentions",
    summary: "Whom to offer after an @: people in the thread and followed members first",
    query: z.object({ q, postId: id.optional() }),
    response: z.object({ items: z.array(profile) }),
  },
  getSuggestions: {
    method: "get",
    path: "/suggestions",
    summary: "Recently active members and Spaces that are new to the caller",
    access: "sworn",
    response: z.object({ members: z.array(profile), spaces: z.array(space) }),
  },
});
