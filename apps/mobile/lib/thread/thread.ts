import type { Comment, Page } from "@isego/contract";

/** What the phone holds of a post's comments. */
export interface Thread {
  /** As paging brought them: within each branch, from its start with no gap. */
  paged: Comment[];
  /** Known ahead of their page, because a link led to them or they were just written. */
  early: Comment[];
  /** Each page so far: the branch that it went on with, or null for top-level comments. */
  reads: (string | null)[];
  nextCursor: string | null;
}

export const emptyThread: Thread = { paged: [], early: [], reads: [], nextCursor: null };

function without(comments: Comment[], known: Comment[]): Comment[] {
  const ids = new Set(known.map(({ id }) => id));
  return comments.filter(({ id }) => !ids.has(id));
}

function find({ paged, early }: Thread, id: string | null): Comment | undefined {
  return [...early, ...paged].find((comment) => comment.id === id);
}

function change(thread: Thread, id: string, to: (comment: Comment) => Comment | []): Thread {
  const apply = (comments: Comment[]): Comment[] =>
    comments.flatMap((one) => (one.id === id ? to(one) : one));
  return { ...thread, paged: apply(thread.paged), early: apply(thread.early) };
}

function countUpFrom(thread: Thread, id: string | null, by: 1 | -1): Thread {
  const comment = find(thread, id);
  if (!comment) return thread;
  const counted = withChanges(thread, comment.id, { replyCount: comment.replyCount + by });
  return countUpFrom(counted, comment.parentId, by);
}

/** The replies that paging has brought of one branch, in reading order. */
export function pagedBeneath({ paged }: Thread, rootId: string): Comment[] {
  const inBranch = new Set<string | null>([rootId]);
  return paged.filter(({ id, parentId }) => inBranch.has(parentId) && inBranch.add(id));
}

export function withPage(
  thread: Thread,
  rootId: string | null,
  { items, nextCursor }: Page<Comment>,
): Thread {
  const grown = {
    paged: [...thread.paged, ...without(items, thread.paged)],
    early: without(thread.early, items),
    reads: [...thread.reads, rootId],
    nextCursor: rootId ? thread.nextCursor : nextCursor,
  };
  // A branch may end short of its count, if others deleted replies meanwhile.
  return rootId && !nextCursor
    ? withChanges(grown, rootId, { replyCount: pagedBeneath(grown, rootId).length })
    : grown;
}

export function withEarly(thread: Thread, comments: Comment[]): Thread {
  return {
    ...thread,
    early: [...thread.early, ...without(comments, [...thread.paged, ...thread.early])],
  };
}

export function withNewComment(thread: Thread, comment: Comment): Thread {
  if (find(thread, comment.id)) return thread;
  return countUpFrom(withEarly(thread, [comment]), comment.parentId, 1);
}

/** As on the server: a placeholder stays only for as long as replies hang under it. */
export function withoutComment(thread: Thread, id: string): Thread {
  const comment = find(thread, id);
  if (!comment) return thread;
  if (comment.replyCount > 0) {
    return withChanges(thread, id, { state: "deleted", text: null, author: null });
  }

  const rest = countUpFrom(
    change(thread, id, () => []),
    comment.parentId,
    -1,
  );
  const parent = find(rest, comment.parentId);
  return parent?.text === null && parent.replyCount === 0 ? withoutComment(rest, parent.id) : rest;
}

export function withChanges(thread: Thread, id: string, changes: Partial<Comment>): Thread {
  return change(thread, id, (one) => ({ ...one, ...changes }));
}
