import type { Page, Post } from "@isego/contract";
import type { QueryClient } from "@tanstack/react-query";
import { entities, fetchIds, type IdPages } from "./entities";
import { keys } from "./keys";
import { refresh } from "./refresh";
import type { Runtime } from "./start-runtime";

/** The first post of the cached Feed. A refetch starts there, so newer posts never shift the list. */
export function getFeedHead(client: QueryClient): Post | undefined {
  const [id] = client.getQueryData<IdPages>(keys.feed)?.pages.flatMap((page) => page.items) ?? [];
  return id ? entities.post.read(client, id) : undefined;
}

/** Whether the offline cache restored the Feed without its first pages. */
export function isFeedTruncated(client: QueryClient): boolean {
  const firstCursor = client.getQueryData<IdPages>(keys.feed)?.pageParams[0];
  return Boolean(firstCursor);
}

export function fetchFeedTop({ api, queryClient }: Runtime): Promise<Page<string>> {
  return fetchIds(queryClient, entities.post, () => api.listFeed());
}

/** Makes this page all that the Feed holds. */
export function showFeedTop(client: QueryClient, top: Page<string>): void {
  void client.cancelQueries({ queryKey: keys.feed });
  client.setQueryData(keys.feedTop, top);
  client.setQueryData<IdPages>(keys.feed, { pages: [top], pageParams: [""] });
}

/** Replaces the cached Feed with the page `top`, and resets the scroll position. */
export function jumpToFeedTop({ queryClient, feedView }: Runtime, top: Page<string>): void {
  showFeedTop(queryClient, top);
  feedView.setState(({ scrollResetCount }) => ({
    anchorPostId: null,
    scrollResetCount: scrollResetCount + 1,
  }));
}

/** Refetches the Feed after a follow, join, mute or block, and keeps its scroll position. */
export function reshapeFeed(runtime: Runtime): void {
  const { queryClient, feedView } = runtime;
  const isAtTop = (): boolean => feedView.getState().anchorPostId === null;
  const refetchLoadedPages = (): void => refresh(queryClient, keys.feed, keys.feedTop);
  if (!isAtTop()) return refetchLoadedPages();
  fetchFeedTop(runtime).then(
    (top) => (isAtTop() ? showFeedTop(queryClient, top) : refetchLoadedPages()),
    refetchLoadedPages,
  );
}
