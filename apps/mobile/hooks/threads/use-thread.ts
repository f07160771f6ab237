import { pageSize, type ApiClient, type Comment, type Page } from "@isego/contract";
import { useMutation, useQuery, type QueryKey } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { isRefusal } from "../../lib/explain";
import {
  emptyThread,
  withChanges,
  withEarly,
  withNextPage,
  withPaged,
  type Thread,
} from "../../lib/thread/thread";
import {
  threadRows,
  type Gap,
  type ThreadRow,
  type ThreadSort,
} from "../../lib/thread/thread-rows";
import { useRuntime } from "../../providers/runtime-provider";
import { keys } from "../../runtime/keys";
import type { Paged } from "../data/use-paged";

const REPLIES_PER_BRANCH = 4;

export interface ThreadView {
  postId: string;
  sort: ThreadSort;
  /** The comment that a link led to. */
  linkedId: string | undefined;
}

const keyOf = ({ postId, sort, linkedId }: ThreadView): QueryKey =>
  keys.thread(postId, sort, linkedId);

/** A comment with what is above it and the first of what is below. Nothing, if it is gone. */
async function fetchInContext(api: ApiClient, id: string): Promise<Comment[]> {
  try {
    const [{ ancestors, ...comment }, replies] = await Promise.all([
      api.getComment({ id }),
      api.listReplies({ id, limit: REPLIES_PER_BRANCH }),
    ]);
    return [...ancestors, comment, ...replies.items];
  } catch (error) {
    if (isRefusal(error, "not_found")) return [];
    throw error;
  }
}

export function useThread(view: ThreadView, foldedIds: ReadonlySet<string>): Paged<ThreadRow> {
  const { api, queryClient } = useRuntime();
  const { postId, sort, linkedId } = view;
  const fetchPage = (cursor?: string): Promise<Page<Comment>> =>
    api.listComments({ id: postId, sort, cursor, repliesPerBranch: REPLIES_PER_BRANCH });

  const {
    data: thread,
    error,
    refetch,
  } = useQuery({
    queryKey: keyOf(view),
    async queryFn() {
      const [page, linked] = await Promise.all([
        fetchPage(),
        linkedId ? fetchInContext(api, linkedId) : [],
      ]);
      return withEarly(
        withNextPage(emptyThread, page),
        linked.filter((comment) => comment.postId === postId),
      );
    },
    // Fetching starts over at the first page, so it happens only on opening and on request.
    refetchOnMount: "always",
    staleTime: Infinity,
  });

  const [more, setMore] = useState<"idle" | "loading" | Error>("idle");
  async function loadMore(cursor: string): Promise<void> {
    setMore("loading");
    const page = await fetchPage(cursor);
    queryClient.setQueryData<Thread>(keyOf(view), (now) =>
      now?.nextCursor === cursor ? withNextPage(now, page) : now,
    );
    setMore("idle");
  }

  return {
    items: useMemo(() => thread && threadRows(thread, sort, foldedIds), [thread, sort, foldedIds]),
    error,
    hasMore: Boolean(thread?.nextCursor),
    moreError: more instanceof Error ? more : null,
    refetch: () => refetch({ throwOnError: true }),
    loadMore() {
      if (thread?.nextCursor && more !== "loading") loadMore(thread.nextCursor).catch(setMore);
    },
  };
}

/** Brings the next replies of a branch that was cut short. */
export function useFillGap(view: ThreadView): { fill(gap: Gap): void; isFilling: boolean } {
  const { api, queryClient } = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ rootId, afterId }: Gap) =>
      api.listReplies({ id: rootId, after: afterId, limit: pageSize.max }),
    onSuccess({ items, nextCursor }, { rootId, position }) {
      queryClient.setQueryData<Thread>(keyOf(view), (thread) => {
        const filled = thread && withPaged(thread, items);
        // The branch may end short of its count, if others deleted replies meanwhile.
        return filled && !nextCursor
          ? withChanges(filled, rootId, { replyCount: position + items.length })
          : filled;
      });
    },
  });
  return { fill: mutate, isFilling: isPending };
}
