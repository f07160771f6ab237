import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import Constants from "expo-constants";
import { AppState } from "react-native";
import { currentLocale } from "../lib/language";
import type { FeedViewStore } from "../stores/feed-view-store";
import { entities, type Entity, type IdPages } from "./entities";
import { keys } from "./keys";

const STORAGE_KEY = "offline-cache";
// Apart from the rest, so that scrolling writes only an id.
const PLACE_KEY = "feed-place";
const SAVE_DELAY_MS = 500;
// Android can't read back an entry of over 2 MB, and a UTF-16 unit takes up to three bytes.
const MAX_LENGTH = 400_000;
// Pages to keep above the reading place, by preference. Below zero, no list is kept.
const REACHES = [12, 3, 0, -1];
const MAX_PAGES_BELOW = 2;

type Entry = [key: QueryKey, data: unknown];

interface Snapshot {
  /** The member, and the version of the app whose shapes the entries have. */
  owner: string;
  entries: Entry[];
}

function listEntries(
  client: QueryClient,
  key: QueryKey,
  kind: Pick<Entity<unknown>, "key">,
  reach: number,
  placeId?: string | null,
): Entry[] {
  const list = client.getQueryData<IdPages>(key);
  if (!list || reach < 0) return [];

  const place = Math.max(
    0,
    list.pages.findIndex(({ items }) => items.includes(placeId ?? "")),
  );
  const around = <Item>(all: Item[]): Item[] =>
    all.slice(Math.max(0, place - reach), place + Math.min(reach, MAX_PAGES_BELOW) + 1);
  const kept: IdPages = { pages: around(list.pages), pageParams: around(list.pageParams) };
  const itemKeys = kept.pages.flatMap(({ items }) => items.map(kind.key));
  return [
    ...itemKeys.map((itemKey): Entry => [itemKey, client.getQueryData(itemKey)]),
    [key, kept],
  ];
}

function entriesOf(client: QueryClient, reach: number, placeId: string | null): Entry[] {
  const plainKeys = [keys.me, keys.badges, keys.charter(currentLocale())];
  const firstPage = Math.min(reach, 0);
  return [
    ...plainKeys.map((key): Entry => [key, client.getQueryData(key)]),
    ...listEntries(client, keys.feed, entities.post, reach, placeId),
    ...listEntries(client, keys.discover, entities.post, firstPage),
    ...listEntries(client, keys.mySpaces, entities.space, firstPage),
    ...listEntries(client, keys.allSpaces, entities.space, firstPage),
  ].filter(([, data]) => data !== undefined);
}

async function save(client: QueryClient, feedView: FeedViewStore, owner: string): Promise<void> {
  for (const reach of REACHES) {
    const entries = entriesOf(client, reach, feedView.getState().placeId);
    const json = JSON.stringify({ owner, entries } satisfies Snapshot);
    if (json.length <= MAX_LENGTH) return AsyncStorage.setItem(STORAGE_KEY, json);
  }
}

async function restore(client: QueryClient, feedView: FeedViewStore, owner: string): Promise<void> {
  const snapshot = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? "null",
  ) as Snapshot | null;
  if (snapshot?.owner !== owner) return;
  feedView.setState({ placeId: (await AsyncStorage.getItem(PLACE_KEY)) || null });
  for (const [key, data] of snapshot.entries) {
    // Kept however long it goes unread, and stale, so that it is fetched again when shown.
    client.getQueryCache().build(client, { queryKey: key, gcTime: Infinity });
    client.setQueryData(key, data, { updatedAt: 1 });
  }
}

/** Fills the cache from the phone's storage, and from then on keeps a bounded copy there. */
export async function openOfflineCache(
  client: QueryClient,
  feedView: FeedViewStore,
  memberId: string,
): Promise<{ close(): void; erase(): Promise<void> }> {
  const owner = `${memberId} ${Constants.expoConfig?.version}`;
  // All of it can be fetched again, so a failure to read or write it is no loss.
  const ignore = (): void => undefined;
  await restore(client, feedView, owner).catch(ignore);

  let timer: ReturnType<typeof setTimeout> | undefined;
  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    save(client, feedView, owner).catch(ignore);
  }
  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (type === "updated") timer ??= setTimeout(flush, SAVE_DELAY_MS);
  });
  const leavePlace = feedView.subscribe(({ placeId }, before) => {
    if (placeId !== before.placeId) AsyncStorage.setItem(PLACE_KEY, placeId ?? "").catch(ignore);
  });
  const appState = AppState.addEventListener("change", flush);

  function close(): void {
    unsubscribe();
    leavePlace();
    appState.remove();
    clearTimeout(timer);
  }

  return {
    close,
    erase() {
      close();
      return AsyncStorage.multiRemove([STORAGE_KEY, PLACE_KEY]);
    },
  };
}
