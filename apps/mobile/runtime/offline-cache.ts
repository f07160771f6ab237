import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { AppState } from "react-native";
import type { FeedViewStore } from "../stores/feed-view-store";
import { serializeSnapshot, type Snapshot } from "./offline-snapshot";

const SNAPSHOT_KEY = "offline-cache";
// A separate entry, so that scrolling writes only an id.
const ANCHOR_KEY = "feed-anchor";
const SAVE_DELAY_MS = 500;

async function restoreSnapshot(
  client: QueryClient,
  feedView: FeedViewStore,
  owner: string,
): Promise<void> {
  const snapshot = JSON.parse(
    (await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? "null",
  ) as Snapshot | null;
  if (snapshot?.owner !== owner) return;
  feedView.setState({
    anchorPostId: (await AsyncStorage.getItem(ANCHOR_KEY)) || null,
    restoredHeadCreatedAt: snapshot.feedHeadCreatedAt,
  });
  for (const [key, data] of snapshot.entries) {
    // `gcTime` prevents eviction while unobserved; `updatedAt` forces a refetch once observed.
    client.getQueryCache().build(client, { queryKey: key, gcTime: Infinity });
    client.setQueryData(key, data, { updatedAt: 1 });
  }
}

/** Fills the query cache from AsyncStorage, then saves a snapshot there after each update. */
export async function openOfflineCache(
  client: QueryClient,
  feedView: FeedViewStore,
  memberId: string,
): Promise<{ close(): void; erase(): Promise<void> }> {
  const owner = `${memberId} ${Constants.expoConfig?.version}`;
  // All cached data can be refetched, so a storage error loses nothing.
  const ignoreError = (): void => undefined;
  await restoreSnapshot(client, feedView, owner).catch(ignoreError);

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function saveSnapshot(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    AsyncStorage.setItem(SNAPSHOT_KEY, serializeSnapshot(client, feedView, owner)).catch(
      ignoreError,
    );
  }
  const unsubscribeFromCache = client.getQueryCache().subscribe(({ type }) => {
    if (type === "updated") saveTimer ??= setTimeout(saveSnapshot, SAVE_DELAY_MS);
  });
  const unsubscribeFromFeedView = feedView.subscribe(({ anchorPostId }, previous) => {
    if (anchorPostId === previous.anchorPostId) return;
    AsyncStorage.setItem(ANCHOR_KEY, anchorPostId ?? "").catch(ignoreError);
  });
  const appStateSubscription = AppState.addEventListener("change", saveSnapshot);

  function close(): void {
    unsubscribeFromCache();
    unsubscribeFromFeedView();
    appStateSubscription.remove();
    clearTimeout(saveTimer);
  }

  return {
    close,
    erase() {
      close();
      return AsyncStorage.multiRemove([SNAPSHOT_KEY, ANCHOR_KEY]);
    },
  };
}
