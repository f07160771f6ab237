import type { Locale } from "@isego/contract";

type Key = readonly unknown[];

const family =
  (name: string) =>
  (...parts: unknown[]): Key => [name, ...parts];

/** Query keys. A family called with fewer parts names all the keys that start with them. */
export const keys = {
  me: ["me"],
  badges: ["badges"],
  entitlement: ["entitlement"],
  products: ["products"],
  pushSettings: ["push settings"],
  pushPermission: ["push permission"],
  charter: (locale: Locale): Key => ["charter", locale],

  feed: ["posts", "feed"],
  feedTop: ["posts", "feed top"],
  discover: ["posts", "discover"],
  mySpaces: ["spaces", "mine"],
  allSpaces: ["spaces", "all"],

  entities: family("entity"),
  posts: family("posts"),
  members: family("members"),
  spaces: family("spaces"),
  proposals: family("proposals"),
  comments: family("comments"),
  thread: family("thread"),
  revisions: family("revisions"),
  suggestions: family("suggestions"),
  notifications: family("notifications"),
  cases: family("cases"),
};
