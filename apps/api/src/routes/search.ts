import type { searchRoutes } from "@isego/contract";
import {
  getSuggestions,
  searchMembers,
  searchMentions,
  searchPosts,
  searchSpaces,
} from "@isego/services/search";
import type { Handlers } from "../http/bind-routes";

export const searchHandlers: Handlers<typeof searchRoutes> = {
  getSuggestions,
  searchMembers,
  searchMentions,
  searchPosts,
  searchSpaces,
};
