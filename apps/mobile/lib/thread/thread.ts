import type { Comment, Page } from "@isego/contract";

/** What the phone holds of a post's comments. */
export interface Thread {
  /** As paging brought them: within each branch, from its start with no gap. */
  paged: Comment[];
  /** Known ahead of their page, because a link led to them or they were just written. */
  early: Comment[];
  nextCursor: string | null;
}

export const emptyThread: Thread = { paged: [], early: [], nextCursor: null };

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

export function withPaged(thread: Thread, comments: Comment[]): Thread {
  return {
    ...thread,
    paged: [...thread.paged, ...without(comments, thread.paged)],
    early: without(thread.early, comments),
  };
}

export function withNextPage(thread: Thread, { items, nextCursor }: Page<Comment>): Thread {
  return { ...withPaged(thread, items), nextCursor };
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
