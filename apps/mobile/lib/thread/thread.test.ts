import type { Comment } from "@isego/contract";
import { expect, it } from "vitest";
import {
  emptyThread,
  pagedBeneath,
  withEarly,
  withNewComment,
  withoutComment,
  withPage,
  type Thread,
} from "./thread";
import { threadRows } from "./thread-rows";

/** "a1x" is a reply to "a1", which is a reply to "a". */
const comment = (id: string, replyCount = 0) =>
  ({ id, parentId: id.slice(0, -1) || null, text: id, replyCount }) as Comment;
const threadOf = (items: Comment[], nextCursor: string | null = null) =>
  withPage(emptyThread, null, { items, nextCursor });
const shown = (thread: Thread, ...folded: string[]) =>
  threadRows(thread, "oldest", new Set(folded)).map((row) =>
    row.kind === "gap"
      ? `${row.size} after ${pagedBeneath(thread, row.rootId).at(-1)?.id}`
      : row.comment.text,
  );

it("keeps a new reply behind the gap until paging reaches it", () => {
  const thread = withNewComment(
    threadOf([comment("a", 3), comment("a1"), comment("b")]),
    comment("a4"),
  );
  expect(shown(thread)).toEqual(["a", "a1", "2 after a1", "a4", "b"]);
  expect(
    shown(
      withPage(thread, "a", {
        items: [comment("a2"), comment("a3"), comment("a4")],
        nextCursor: null,
      }),
    ),
  ).toEqual(["a", "a1", "a2", "a3", "a4", "b"]);
});

it("counts a retried comment once", () => {
  const once = withNewComment(threadOf([comment("a")]), comment("a1"));
  expect(withNewComment(once, comment("a1"))).toEqual(once);
});

it("holds a linked branch at the top, then moves it to its place", () => {
  const thread = withEarly(threadOf([comment("a")], "more"), [comment("z", 1), comment("z1")]);
  expect(shown(thread)).toEqual(["z", "z1", "a"]);
  expect(
    shown(withPage(thread, null, { items: [comment("z", 1), comment("z1")], nextCursor: null })),
  ).toEqual(["a", "z", "z1"]);
});

it("folds a branch with its gap", () => {
  const thread = threadOf([comment("a", 5), comment("a1", 1), comment("a1x")]);
  expect(shown(thread, "a")).toEqual(["a"]);
  expect(shown(thread, "a1")).toEqual(["a", "a1", "3 after a1x"]);
});

it("keeps a placeholder only while replies hang under it", () => {
  const thread = withoutComment(threadOf([comment("a", 2), comment("a1", 1), comment("a1x")]), "a");
  expect(shown(thread)).toEqual([null, "a1", "a1x"]);
  expect(shown(withoutComment(withoutComment(thread, "a1"), "a1x"))).toEqual([]);
});
