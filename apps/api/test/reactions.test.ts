import { reactionKinds } from "@isego/contract";
import { describe, expect, it } from "vitest";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const none = { agree: 0, disagree: 0, insightful: 0, thanks: 0 };

async function postAndReader() {
  const [author, reader] = await times(2, () => server.visitor());
  const { id } = await author.createPost({ text: "Plant more trees" });
  return { author, reader, id };
}

describe("reactions", () => {
  it("ends on the last of agree, agree, thanks, and clears on null", async () => {
    const { reader, id } = await postAndReader();
    await reader.setReaction({ id, kind: "agree" });
    expect((await reader.setReaction({ id, kind: "agree" })).reactions.agree).toBe(1);
    const thanked = { reactions: { ...none, thanks: 1 }, myReaction: "thanks" };
    expect(await reader.setReaction({ id, kind: "thanks" })).toEqual(thanked);
    expect(await reader.getPost({ id })).toMatchObject(thanked);
    expect((await reader.listDiscover()).items[0]).toMatchObject(thanked);

    await times(2, () => reader.setReaction({ id, kind: null }));
    expect(await reader.getPost({ id })).toMatchObject({ reactions: none, myReaction: null });
  });

  it("counts exactly when many members each tap many times at once", async () => {
    const { id } = await postAndReader();
    const crowd = await times(8, () => server.visitor());
    const taps = [...reactionKinds, null];
    await times(40, (n) => crowd[n % 8].setReaction({ id, kind: taps[n % 5] }));

    const seen = await Promise.all(crowd.map((member) => member.getPost({ id })));
    for (const kind of reactionKinds) {
      expect(seen[0].reactions[kind]).toBe(seen.filter((post) => post.myReaction === kind).length);
    }
  });

  it("tells the author the count, and nothing of who reacted", async () => {
    const { author, reader, id } = await postAndReader();
    const before = await author.getPost({ id });
    await reader.setReaction({ id, kind: "disagree" });
    expect(await author.getPost({ id })).toEqual({
      ...before,
      reactions: { ...none, disagree: 1 },
    });
    expect((await author.listNotifications()).items).toEqual([]);
  });

  it("can be taken back across a block, but not given, either way", async () => {
    const { author, reader, id } = await postAndReader();
    const readersPost = await reader.createPost({ text: "Fewer trees" });
    await reader.setReaction({ id, kind: "agree" });
    await author.block({ id: reader.id });
    const blocked = { code: "blocked" };
    await expect(reader.setReaction({ id, kind: "disagree" })).rejects.toMatchObject(blocked);
    await expect(author.setReaction({ id: readersPost.id, kind: "agree" })).rejects.toMatchObject(
      blocked,
    );
    expect((await reader.setReaction({ id, kind: null })).reactions).toEqual(none);
  });
});
