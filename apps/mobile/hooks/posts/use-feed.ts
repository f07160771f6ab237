import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { feedHead, fetchFeedTop, jumpToFeedTop, showFeedTop } from "../../runtime/feed-cache";
import { keys } from "../../runtime/keys";
import { lists } from "../../runtime/lists";
import { usePaged, type Paged } from "../data/use-paged";

const NEW_POSTS_POLL_MS = 30_000;

export interface Feed extends Paged<string> {
  jumps: number;
  /** The post that was being read, or null at the top. */
  readPlace(): string | null;
  keepPlace(postId: string | null): void;
}

export function useFeed(): Feed {
  const runtime = useRuntime();
  const { queryClient, feedView } = runtime;
  const list = usePaged(lists.feed);

  return {
    ...list,
    refetch: async () => showFeedTop(queryClient, await fetchFeedTop(runtime)),
    jumps: useStore(feedView, ({ jumps }) => jumps),
    readPlace: () => feedView.getState().placeId,
    keepPlace: (placeId) => feedView.setState({ placeId }),
  };
}

interface NewPosts {
  count: number;
  /** There are more than one page shows. */
  andMore: boolean;
  show(): void;
}

/** The posts that have come since the newest of `shownIds`. */
export function useNewPosts(shownIds: string[]): NewPosts {
  const runtime = useRuntime();
  const { queryClient } = runtime;
  const { data: top } = useQuery({
    queryKey: keys.feedTop,
    queryFn: () => fetchFeedTop(runtime),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: NEW_POSTS_POLL_MS,
  });

  const since = feedHead(queryClient)?.createdAt ?? "";
  const fresh = top?.items.filter((id) => {
    const post = entities.post.read(queryClient, id);
    return post && post.state !== "deleted" && post.createdAt >= since && !shownIds.includes(id);
  });
  return {
    count: fresh?.length ?? 0,
    andMore: Boolean(top?.nextCursor) && fresh?.length === top?.items.length,
    show: () => top && jumpToFeedTop(runtime, top),
  };
}
