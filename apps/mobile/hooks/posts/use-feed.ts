import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import {
  fetchFeedTop,
  getFeedHead,
  isFeedTruncated,
  jumpToFeedTop,
  showFeedTop,
} from "../../runtime/feed-cache";
import { keys } from "../../runtime/keys";
import { lists } from "../../runtime/lists";
import { usePaged, type Paged } from "../data/use-paged";

const NEW_POSTS_POLL_MS = 30_000;

export interface Feed extends Paged<string> {
  scrollResetCount: number;
  /** The offline cache restored the Feed without its first pages. */
  isTruncated: boolean;
  /** Replaces the list with its first page and scrolls to the top. */
  loadFirstPage(): Promise<void>;
  /** The first visible post, or null while the list is scrolled to its top. */
  getAnchorPostId(): string | null;
  setAnchorPostId(postId: string | null): void;
}

export function useFeed(): Feed {
  const runtime = useRuntime();
  const { queryClient, feedView } = runtime;
  const list = usePaged(lists.feed);

  return {
    ...list,
    refetch: async () => showFeedTop(queryClient, await fetchFeedTop(runtime)),
    scrollResetCount: useStore(feedView, (state) => state.scrollResetCount),
    isTruncated: isFeedTruncated(queryClient),
    loadFirstPage: async () => jumpToFeedTop(runtime, await fetchFeedTop(runtime)),
    getAnchorPostId: () => feedView.getState().anchorPostId,
    setAnchorPostId: (anchorPostId) => feedView.setState({ anchorPostId }),
  };
}

interface NewPosts {
  count: number;
  /** `count` covers only the first page, and the next page may hold more. */
  hasMore: boolean;
  showPosts(): void;
}

/** Polls for posts that are newer than any that the Feed has loaded. */
export function useNewPosts(shownIds: string[]): NewPosts {
  const runtime = useRuntime();
  const { queryClient, feedView } = runtime;
  const { data: firstPage } = useQuery({
    queryKey: keys.feedTop,
    queryFn: () => fetchFeedTop(runtime),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: NEW_POSTS_POLL_MS,
  });

  const headCreatedAt = getFeedHead(queryClient)?.createdAt ?? "";
  const restoredHeadCreatedAt = feedView.getState().restoredHeadCreatedAt ?? "";
  function isNewPost(id: string): boolean {
    const post = entities.post.read(queryClient, id);
    if (!post || post.state === "deleted" || shownIds.includes(id)) return false;
    if (isFeedTruncated(queryClient)) return post.createdAt > restoredHeadCreatedAt;
    return post.createdAt >= headCreatedAt;
  }

  const count = firstPage?.items.filter(isNewPost).length ?? 0;
  return {
    count,
    hasMore: Boolean(firstPage?.nextCursor) && count === firstPage?.items.length,
    showPosts: () => firstPage && jumpToFeedTop(runtime, firstPage),
  };
}
