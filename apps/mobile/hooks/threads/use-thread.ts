import { useQuery, type QueryKey } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { emptyThread, withPage, type Thread } from "../../lib/thread/thread";
import { threadRows, type ThreadRow } from "../../lib/thread/thread-rows";
import { useRuntime } from "../../providers/runtime-provider";
import { fetchMore, fetchThread, type ThreadView } from "../../runtime/fetch-thread";
import { keys } from "../../runtime/keys";
import { CHEAP_PAGES, type Paged } from "../data/use-paged";

const keyOf = ({ postId, sort, linkedId }: ThreadView): QueryKey =>
  keys.thread(postId, sort, linkedId);

const isCheap = (thread: Thread | undefined): boolean => (thread?.reads.length ?? 0) <= CHEAP_PAGES;

/** Reads on in one branch, or with null, among the top-level comments. */
export function useReadOn(view: ThreadView): (rootId: string | null) => Promise<void> {
  const { api, queryClient } = useRuntime();
  const queryKey = keyOf(view);
  return async (rootId) => {
    const page = await fetchMore(
      api,
      view,
      queryClient.getQueryData(queryKey) ?? emptyThread,
      rootId,
    );
    // A refresh that is under way knows nothing of this page.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Thread>(
      queryKey,
      (thread) => thread && withPage(thread, rootId, page),
    );
  };
}

export function useThread(view: ThreadView, foldedIds: ReadonlySet<string>): Paged<ThreadRow> {
  const runtime = useRuntime();
  const {
    data: thread,
    error,
    refetch,
  } = useQuery({
    queryKey: keyOf(view),
    queryFn: ({ client, queryKey }) => fetchThread(runtime, view, client.getQueryData(queryKey)),
    staleTime: 0,
    refetchOnWindowFocus: ({ state }) => isCheap(state.data),
  });

  const readOn = useReadOn(view);
  const [more, setMore] = useState<"idle" | "loading" | Error>("idle");

  return {
    items: useMemo(
      () => thread && threadRows(thread, view.sort, foldedIds),
      [thread, view.sort, foldedIds],
    ),
    error,
    hasMore: Boolean(thread?.nextCursor),
    moreError: more instanceof Error ? more : null,
    refetch: () => refetch({ throwOnError: true }),
    loadMore() {
      if (!thread?.nextCursor || more === "loading") return;
      setMore("loading");
      readOn(null).then(() => setMore("idle"), setMore);
    },
    refetchIfCheap() {
      if (isCheap(thread)) void refetch({ cancelRefetch: false });
    },
  };
}
