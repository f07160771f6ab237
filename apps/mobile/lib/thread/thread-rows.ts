import type { Comment } from "@isego/contract";
import type { Thread } from "./thread";

export type ThreadSort = "oldest" | "newest";

export type ThreadRow =
  | { kind: "comment"; id: string; comment: Comment; folded: boolean }
  /** The replies of one branch that are still on the server. */
  | { kind: "gap"; id: string; rootId: string; size: number };

/** Lays a thread out in reading order, one row for each thing to draw. */
export function threadRows(
  thread: Thread,
  sort: ThreadSort,
  foldedIds: ReadonlySet<string>,
): ThreadRow[] {
  const earlyIds = new Set(thread.early.map(({ id }) => id));
  const repliesTo = new Map<string | null, Comment[]>();
  for (const comment of [...thread.paged, ...thread.early]) {
    const siblings = repliesTo.get(comment.parentId);
    if (siblings) siblings.push(comment);
    else repliesTo.set(comment.parentId, [comment]);
  }

  function beneath({ id }: Comment, closedIds?: ReadonlySet<string>): Comment[] {
    if (closedIds?.has(id)) return [];
    return (repliesTo.get(id) ?? []).flatMap((reply) => [reply, ...beneath(reply, closedIds)]);
  }

  const isPaged = ({ id }: Comment): boolean => !earlyIds.has(id);

  function branchRows(root: Comment): ThreadRow[] {
    const shown = [root, ...beneath(root, foldedIds)];
    const rows = shown.map((comment): ThreadRow => ({
      kind: "comment",
      id: comment.id,
      comment,
      folded: foldedIds.has(comment.id),
    }));

    const size = root.replyCount - beneath(root).length;
    if (size > 0 && !foldedIds.has(root.id)) {
      const afterPaged = Math.max(0, shown.findLastIndex(isPaged)) + 1;
      rows.splice(afterPaged, 0, { kind: "gap", id: `gap/${root.id}`, rootId: root.id, size });
    }
    return rows;
  }

  // Until its page arrives, an early branch waits at the top. At the end, each page would push it away.
  const roots = repliesTo.get(null) ?? [];
  const earlyGoLast = sort === "oldest" && thread.nextCursor === null;
  const ordered = earlyGoLast
    ? roots
    : [...roots.filter((root) => !isPaged(root)).reverse(), ...roots.filter(isPaged)];
  return ordered.flatMap(branchRows);
}
