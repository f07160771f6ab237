import { comments, newId } from "@isego/database";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile } from "./support";
import { startThread, textsOf } from "./thread-support";

const server = await serverForFile();

/** A comment, as the list of its replies. */
type Shape = Shape[];
const many = (count: number, shape: Shape = []): Shape => Array(count).fill(shape);

/** Writes a thread straight to the table, and gives each branch's ids in reading order. */
async function plantThread(shapes: Shape[]) {
  const thread = await startThread(server);
  const { db, clock } = server.services;
  const common = {
    postId: thread.post.id,
    authorId: thread.teo.id,
    text: "Text",
    createdAt: clock.now(),
  };

  function rowsOf(
    shape: Shape,
    above: string[],
  ): (typeof comments.$inferInsert & { id: string })[] {
    const id = newId();
    const path = [...above, id];
    const beneath = shape.flatMap((reply) => rowsOf(reply, path));
    const place = { id, path, parentId: above.at(-1), depth: above.length };
    return [{ ...common, ...place, replyCount: beneath.length }, ...beneath];
  }

  const branches = shapes.map((shape) => rowsOf(shape, []));
  const rows = branches.flat();
  while (rows.length > 0) await db.insert(comments).values(rows.splice(0, 1000));
  await db.execute("analyze comments");
  return { ...thread, branches: branches.map(idsOf) };
}

const cutTo = (replies: number) => (branch: string[]) => branch.slice(0, 1 + replies);

describe("reading order", () => {
  it("puts each comment before its replies, which are oldest first in either sort", async () => {
    const { teo, say, read } = await startThread(server);
    const a = await say(teo, "a");
    const b = await say(teo, "b");
    const a1 = await say(teo, "a1", a);
    await say(teo, "b1", b);
    await say(teo, "a2", a);
    await say(teo, "a1y", await say(teo, "a1x", a1));
    expect(textsOf(await read(teo)).join(" ")).toBe("a a1 a1x a1y a2 b b1");
    expect(textsOf(await read(teo, { sort: "newest" })).join(" ")).toBe("b b1 a a1 a1x a1y a2");
  });

  it.each(["oldest", "newest"] as const)(
    "fills pages of any size at any cut, %s first",
    async (sort) => {
      const { mara, post, branches } = await plantThread([
        [],
        [many(3), [], many(2)],
        [[]],
        [],
        many(4),
      ]);
      const sorted = sort === "oldest" ? branches : branches.toReversed();
      for (const repliesPerBranch of [undefined, 0, 1, 3, 7]) {
        for (const limit of [1, 2, 3, 5, 100]) {
          const rows = await readAll(async (cursor) => {
            const page = await mara.listComments({
              id: post.id,
              sort,
              repliesPerBranch,
              limit,
              cursor,
            });
            expect(page.items.length).toBeLessThanOrEqual(limit);
            expect(page.items.length).toBeGreaterThanOrEqual(page.nextCursor ? limit : 1);
            return page;
          });
          expect(idsOf(rows)).toEqual(sorted.flatMap(cutTo(repliesPerBranch ?? Infinity)));
        }
      }
    },
  );

  it("goes on from a row that was deleted since, and picks up new replies", async () => {
    const { teo, post, say } = await startThread(server);
    const a = await say(teo, "a");
    const a1 = await say(teo, "a1", a);
    await say(teo, "b");
    const { nextCursor } = await teo.listComments({ id: post.id, limit: 2 });
    await teo.deleteComment(a1);
    await say(teo, "a2", a);
    const { items } = await teo.listComments({ id: post.id, cursor: nextCursor ?? "" });
    expect(textsOf(items)).toEqual(["a2", "b"]);
  });
});

describe("a comment's replies", () => {
  it("start past `after`, deleted or not, unless a cursor says otherwise", async () => {
    const { teo, branches } = await plantThread([[many(2), many(2)], [[]]]);
    const [id, ...beneath] = branches[0];
    const after = beneath[1];
    await teo.deleteComment({ id: after });
    const rest = await readAll((cursor) => teo.listReplies({ id, after, limit: 1, cursor }));
    expect(idsOf(rest)).toEqual(beneath.slice(2));
    expect(idsOf((await teo.listReplies({ id: beneath[0] })).items)).toEqual([beneath[2]]);
  });

  it("refuse a starting point from elsewhere", async () => {
    const { teo, post, branches } = await plantThread([[[]], [[]]]);
    const [[id], [, after]] = branches;
    await expect(teo.listReplies({ id, after })).rejects.toMatchObject({
      details: { fields: { after: "invalid" } },
    });

    const other = await plantThread(many(2));
    const { nextCursor } = await teo.listComments({ id: other.post.id, limit: 1 });
    const badCursor = { details: { fields: { cursor: "invalid" } } };
    for (const cursor of ["nonsense", nextCursor ?? ""]) {
      await expect(teo.listReplies({ id, cursor })).rejects.toMatchObject(badCursor);
      await expect(teo.listComments({ id: post.id, cursor })).rejects.toMatchObject(badCursor);
    }
  });
});

describe("10,000 comments", { timeout: 180_000 }, () => {
  it("page completely as many branches", async () => {
    const { mara, read, branches } = await plantThread(many(2500, [[[]], []]));
    expect(idsOf(await read(mara, { limit: 100 }))).toEqual(branches.flat());
    const cut = await read(mara, { limit: 100, sort: "newest", repliesPerBranch: 2 });
    expect(idsOf(cut)).toEqual(branches.toReversed().flatMap(cutTo(2)));
  });

  it("page completely under one parent", async () => {
    const { mara, read, branches } = await plantThread([[], [many(10_000)], []]);
    const [top, parent, ...replies] = branches[1];
    expect(idsOf(await read(mara, { limit: 100, sort: "newest" }))).toEqual(
      branches.toReversed().flat(),
    );
    expect(idsOf(await read(mara, { repliesPerBranch: 3 }))).toEqual(branches.flatMap(cutTo(3)));
    const listed = await readAll((cursor) => mara.listReplies({ id: parent, limit: 100, cursor }));
    expect(idsOf(listed)).toEqual(replies);
    expect(idsOf((await mara.getComment({ id: replies[9999] })).ancestors)).toEqual([top, parent]);
  });
});
