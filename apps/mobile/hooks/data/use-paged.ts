import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useRuntime } from "../../providers/runtime-provider";
import type { ListSource } from "../../runtime/lists";

/** Something on its way from the server. */
export interface Loading {
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface Paged<Item> extends Loading {
  /** Undefined until the first page is here. */
  items: Item[] | undefined;
  hasMore: boolean;
  /** Why the next page didn't come. */
  moreError: Error | null;
  loadMore(): void;
  /** Fetches it again if it is stale and that is cheap. */
  refetchIfCheap?(): void;
}

/** Up to this many pages are fetched again without being asked for. */
export const CHEAP_PAGES = 3;

export function usePaged<Item>(source: ListSource<Item>): Paged<Item> {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey: source.key,
    queryFn: ({ pageParam }) => source.fetchPage(runtime, pageParam),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    refetchOnMount: "always",
  });
  const pages = query.data?.pages;
  // Read while rendering, since a query reports changes only to what was read.
  const { isFetchingNextPage, isStale } = query;

  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: query.error,
    hasMore: query.hasNextPage,
    moreError: query.isFetchNextPageError && !isFetchingNextPage ? query.error : null,
    refetch: () => query.refetch({ throwOnError: true }),
    loadMore() {
      if (!query.hasNextPage || isFetchingNextPage) return;
      // Asking for a page would cancel a refresh, which may be what removes a muted member's posts.
      const refreshing = runtime.queryClient.isFetching({ queryKey: source.key, exact: true }) > 0;
      const options = { cancelRefetch: false };
      void Promise.resolve(refreshing && query.refetch(options)).then(() =>
        query.fetchNextPage(options),
      );
    },
    refetchIfCheap() {
      if (pages && pages.length <= CHEAP_PAGES && isStale)
        void query.refetch({ cancelRefetch: false });
    },
  };
}
