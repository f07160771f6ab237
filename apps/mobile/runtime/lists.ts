import type { ApiClient, Page } from "@isego/contract";
import type { QueryKey } from "@tanstack/react-query";
import { entities, fetchIds, type Entity } from "./entities";
import { getFeedHead } from "./feed-cache";
import { keys } from "./keys";
import { afterSummonsCheck } from "./refresh";
import type { Runtime } from "./start-runtime";

export interface ListSource<Item> {
  key: QueryKey;
  fetchPage(runtime: Runtime, cursor: string): Promise<Page<Item>>;
}

type FetchPage<Item> = (api: ApiClient, cursor: string, runtime: Runtime) => Promise<Page<Item>>;

function itemsOf<Item>(key: QueryKey, fetchPage: FetchPage<Item>): ListSource<Item> {
  return { key, fetchPage: (runtime, cursor) => fetchPage(runtime.api, cursor, runtime) };
}

function idsOf<Thing>(
  kind: Entity<Thing>,
): (key: QueryKey, fetchPage: FetchPage<Thing>) => ListSource<string> {
  return (key, fetchPage) =>
    itemsOf(key, (api, cursor, runtime) =>
      fetchIds(runtime.queryClient, kind, () => fetchPage(api, cursor, runtime)),
    );
}

const posts = idsOf(entities.post);
const members = idsOf(entities.profile);
const spaces = idsOf(entities.space);
const proposals = idsOf(entities.proposal);

/** Every paged list that the app shows. `usePaged` reads one. */
export const lists = {
  feed: posts(keys.feed, (api, cursor, { queryClient }) =>
    api.listFeed({ cursor, until: getFeedHead(queryClient)?.createdAt }),
  ),
  discover: posts(keys.discover, (api, cursor) => api.listDiscover({ cursor })),
  saved: posts(keys.posts("saved"), (api, cursor) => api.listSavedPosts({ cursor })),
  memberPosts: (id: string) =>
    posts(keys.posts("member", id), (api, cursor) => api.listMemberPosts({ id, cursor })),
  spacePosts: (id: string) =>
    posts(keys.posts("space", id), (api, cursor) => api.listSpacePosts({ id, cursor })),
  foundPosts: (q: string) =>
    posts(keys.posts("search", q), (api, cursor) => api.searchPosts({ q, cursor })),
  revisions: (id: string) =>
    itemsOf(keys.revisions(id), (api, cursor) => api.listRevisions({ id, cursor })),
  memberComments: (id: string) =>
    itemsOf(keys.comments(id), (api, cursor) => api.listMemberComments({ id, cursor })),

  followers: (id: string) =>
    members(keys.members("followers", id), (api, cursor) => api.listFollowers({ id, cursor })),
  following: (id: string) =>
    members(keys.members("following", id), (api, cursor) => api.listFollowing({ id, cursor })),
  muted: members(keys.members("muted"), (api, cursor) => api.listMuted({ cursor })),
  blocked: members(keys.members("blocked"), (api, cursor) => api.listBlocked({ cursor })),
  spaceMembers: (id: string) =>
    members(keys.members("space", id), (api, cursor) => api.listSpaceMembers({ id, cursor })),
  foundMembers: (q: string) =>
    members(keys.members("search", q), (api, cursor) => api.searchMembers({ q, cursor })),

  allSpaces: spaces(keys.allSpaces, (api, cursor) => api.listSpaces({ cursor })),
  mySpaces: spaces(keys.mySpaces, (api, cursor) => api.listMySpaces({ cursor })),
  foundSpaces: (q: string) =>
    spaces(keys.spaces("search", q), (api, cursor) => api.searchSpaces({ q, cursor })),
  proposals: (id: string) =>
    proposals(keys.proposals(id), (api, cursor) => api.listProposals({ id, cursor })),

  notifications: itemsOf(keys.notifications(), (api, cursor) => api.listNotifications({ cursor })),
  summons: itemsOf(keys.cases("summons"), (api, cursor, { queryClient }) =>
    afterSummonsCheck(queryClient, api.listJuryCases({ cursor })),
  ),
  myReports: itemsOf(keys.cases("reports"), (api, cursor) => api.listMyReports({ cursor })),
  myCases: itemsOf(keys.cases("mine"), (api, cursor) => api.listMyCases({ cursor })),
};
