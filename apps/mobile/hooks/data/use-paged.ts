import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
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
  // Read during render, because a query tracks only the properties that were accessed.
  const { fetchStatus, fetchNextPage, isFetchNextPageError, isStale } = query;
  const isIdle = fetchStatus === "idle";
  const moreError = isFetchNextPageError && isIdle ? query.error : null;

  // A query runs one fetch at a time. The request is kept as state, so that it waits for a refetch
  // in flight and is repeated if a later refetch cancels it.
  const nextCursor = pages?.at(-1)?.nextCursor ?? null;
  const [requestedCursor, setRequestedCursor] = useState<string | null>(null);
  const isNextPageRequested = nextCursor !== null && nextCursor === requestedCursor;
  useEffect(() => {
    if (isNextPageRequested && isIdle && !moreError) void fetchNextPage({ cancelRefetch: false });
  }, [isNextPageRequested, isIdle, moreError, fetchNextPage]);

  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: query.error,
    hasMore: nextCursor !== null,
    moreError,
    refetch: () => query.refetch({ throwOnError: true }),
    loadMore() {
      setRequestedCursor(nextCursor);
      if (moreError) void fetchNextPage();
    },
    refetchIfCheap() {
      if (pages && pages.length <= CHEAP_PAGES && isStale)
        void query.refetch({ cancelRefetch: false });
    },
  };
}
