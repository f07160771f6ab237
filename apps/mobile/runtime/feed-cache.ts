import type { Page, Post } from "@isego/contract";
import type { QueryClient } from "@tanstack/react-query";
import { entities, fetchIds, type IdPages } from "./entities";
import { keys } from "./keys";
import { refresh } from "./refresh";
import type { Runtime } from "./start-runtime";

// The Feed starts at the newest post that the member has let in. Newer ones wait behind a pill.

export function feedHead(client: QueryClient): Post | undefined {
  const [id] = client.getQueryData<IdPages>(keys.feed)?.pages.flatMap((page) => page.items) ?? [];
  return id ? entities.post.read(client, id) : undefined;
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

/** The same, taking the reader up to it from wherever they are. */
export function jumpToFeedTop({ queryClient, feedView }: Runtime, top: Page<string>): void {
  showFeedTop(queryClient, top);
  feedView.setState(({ jumps }) => ({ placeId: null, jumps: jumps + 1 }));
}

/** After a follow, join, mute or block. A reader who has scrolled down keeps their place. */
export function reshapeFeed(runtime: Runtime): void {
  const { queryClient, feedView } = runtime;
  const isAtTop = (): boolean => feedView.getState().placeId === null;
  const inPlace = (): void => refresh(queryClient, keys.feed, keys.feedTop);
  if (!isAtTop()) return inPlace();
  fetchFeedTop(runtime).then(
    (top) => (isAtTop() ? showFeedTop(queryClient, top) : inPlace()),
    inPlace,
  );
}
