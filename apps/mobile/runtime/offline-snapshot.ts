import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { currentLocale } from "../lib/language";
import type { FeedViewStore } from "../stores/feed-view-store";
import { entities, type Entity, type IdPages } from "./entities";
import { getFeedHead, isFeedTruncated } from "./feed-cache";
import { keys } from "./keys";

type CacheEntry = [key: QueryKey, data: unknown];

export interface Snapshot {
  /** The member id and the app version. The entries are valid only for both. */
  owner: string;
  /** `createdAt` of the Feed's newest post, whose page `entries` may omit. */
  feedHeadCreatedAt: string | null;
  entries: CacheEntry[];
}

// Android can't read back an entry of over 2 MB, and a UTF-16 unit takes up to three bytes.
const MAX_SNAPSHOT_LENGTH = 400_000;

/** How many Feed pages to keep before and after the anchor post's page, in order of preference. */
const FEED_PAGE_WINDOWS = [
  { before: 12, after: 2 },
  { before: 3, after: 2 },
  { before: 0, after: 0 },
];

function getEntry(client: QueryClient, key: QueryKey): CacheEntry {
  return [key, client.getQueryData(key)];
}

/** The list's pages from `startIndex` up to `endIndex` (exclusive), and the items on them. */
function getListEntries(
  client: QueryClient,
  listKey: QueryKey,
  entity: Pick<Entity<unknown>, "key">,
  { startIndex = 0, endIndex = 1 } = {},
): CacheEntry[] {
  const list = client.getQueryData<IdPages>(listKey);
  if (!list) return [];

  const pages = list.pages.slice(startIndex, endIndex);
  const pageParams = list.pageParams.slice(startIndex, endIndex);
  const itemIds = pages.flatMap((page) => page.items);
  return [
    ...itemIds.map((id) => getEntry(client, entity.key(id))),
    [listKey, { pages, pageParams } satisfies IdPages],
  ];
}

function findAnchorPageIndex(client: QueryClient, anchorPostId: string | null): number {
  const pages = client.getQueryData<IdPages>(keys.feed)?.pages ?? [];
  const pageIndex = pages.findIndex((page) => page.items.some((id) => id === anchorPostId));
  return Math.max(0, pageIndex);
}

/** The JSON of the largest `Snapshot` that fits in `MAX_SNAPSHOT_LENGTH`. */
export function serializeSnapshot(
  client: QueryClient,
  feedView: FeedViewStore,
  owner: string,
): string {
  const { anchorPostId, restoredHeadCreatedAt } = feedView.getState();
  const anchorPageIndex = findAnchorPageIndex(client, anchorPostId);
  const feedHeadCreatedAt = isFeedTruncated(client)
    ? restoredHeadCreatedAt
    : (getFeedHead(client)?.createdAt ?? null);
  const accountKeys = [keys.me, keys.badges, keys.charter(currentLocale())];
  const accountEntries = accountKeys.map((key) => getEntry(client, key));

  function serializeWithLists(listEntries: CacheEntry[]): string {
    const entries = [...accountEntries, ...listEntries].filter(([, data]) => data !== undefined);
    return JSON.stringify({ owner, feedHeadCreatedAt, entries } satisfies Snapshot);
  }

  for (const { before, after } of FEED_PAGE_WINDOWS) {
    const json = serializeWithLists([
      ...getListEntries(client, keys.feed, entities.post, {
        startIndex: Math.max(0, anchorPageIndex - before),
        endIndex: anchorPageIndex + after + 1,
      }),
      ...getListEntries(client, keys.discover, entities.post),
      ...getListEntries(client, keys.mySpaces, entities.space),
      ...getListEntries(client, keys.allSpaces, entities.space),
    ]);
    if (json.length <= MAX_SNAPSHOT_LENGTH) return json;
  }
  return serializeWithLists([]);
}
