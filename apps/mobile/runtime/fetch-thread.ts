import { pageSize, type ApiClient, type Comment, type Page } from "@isego/contract";
import { isRefusal } from "../lib/explain";
import { emptyThread, pagedBeneath, withEarly, withPage, type Thread } from "../lib/thread/thread";
import type { ThreadSort } from "../lib/thread/thread-rows";
import type { Runtime } from "./start-runtime";

const REPLIES_PER_BRANCH = 4;

export interface ThreadView {
  postId: string;
  sort: ThreadSort;
  /** The comment that a link led to. */
  linkedId: string | undefined;
}

/** Reads on from where `thread` ends: in one branch, or with null, among the top-level comments. */
export function fetchMore(
  api: ApiClient,
  { postId, sort }: ThreadView,
  thread: Thread,
  rootId: string | null,
): Promise<Page<Comment>> {
  return rootId
    ? api.listReplies({
        id: rootId,
        after: pagedBeneath(thread, rootId).at(-1)?.id,
        limit: pageSize.max,
      })
    : api.listComments({
        id: postId,
        sort,
        cursor: thread.nextCursor ?? "",
        repliesPerBranch: REPLIES_PER_BRANCH,
      });
}

function orNothing(error: unknown): null {
  if (isRefusal(error, "not_found")) return null;
  throw error;
}

/** A comment with what is above it, and the first of what is below. */
async function fetchInContext(api: ApiClient, id: string): Promise<Comment[]> {
  const [{ ancestors, ...comment }, replies] = await Promise.all([
    api.getComment({ id }),
    api.listReplies({ id, limit: REPLIES_PER_BRANCH }),
  ]);
  return [...ancestors, comment, ...replies.items];
}

/** Reads a thread as far as `held` had been read, so that a refresh takes nothing off the screen. */
export async function fetchThread(
  { api, memberId }: Runtime,
  view: ThreadView,
  held?: Thread,
): Promise<Thread> {
  async function fetchPaged(): Promise<Thread> {
    let thread = emptyThread;
    for (const rootId of held?.reads ?? [null]) {
      const hasEnded = !rootId && thread.reads.length > 0 && !thread.nextCursor;
      const page = hasEnded ? null : await fetchMore(api, view, thread, rootId).catch(orNothing);
      if (page) thread = withPage(thread, rootId, page);
    }
    return thread;
  }

  const justWritten = held?.early.findLast(({ author }) => author?.id === memberId);
  const [thread, ...contexts] = await Promise.all([
    fetchPaged(),
    ...[view.linkedId, justWritten?.id].map((id) =>
      id ? fetchInContext(api, id).catch(orNothing) : null,
    ),
  ]);
  return withEarly(
    thread,
    contexts.flatMap((context) => context ?? []).filter(({ postId }) => postId === view.postId),
  );
}
