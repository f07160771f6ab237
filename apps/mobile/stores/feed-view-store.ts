import { createStore, type StoreApi } from "zustand";

interface FeedView {
  /** The first visible post, or null while the list is scrolled to its top. */
  anchorPostId: string | null;
  /** Incremented to remount the list at its top. */
  scrollResetCount: number;
  /** `createdAt` of the Feed's newest post when the offline cache was saved. */
  restoredHeadCreatedAt: string | null;
}

export type FeedViewStore = StoreApi<FeedView>;

export function createFeedViewStore(): FeedViewStore {
  return createStore<FeedView>(() => ({
    anchorPostId: null,
    scrollResetCount: 0,
    restoredHeadCreatedAt: null,
  }));
}
