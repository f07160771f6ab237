import { createStore, type StoreApi } from "zustand";

interface FeedView {
  /** The post that the member is reading, or null at the top. */
  placeId: string | null;
  /** Rises each time that the reader is to be taken to the top. */
  jumps: number;
}

export type FeedViewStore = StoreApi<FeedView>;

export function createFeedViewStore(): FeedViewStore {
  return createStore<FeedView>(() => ({ placeId: null, jumps: 0 }));
}
