import { mentionToken } from "@isego/contract";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";

const server = await serverForFile();
const pair = () => Promise.all([server.visitor("Mara"), server.citizen("Teo")]);

describe("a post's text", () => {
  const judge = "👩🏽‍⚖️";

  it.each([
    ["2,000 emoji of several code points", judge.repeat(2000), judge.repeat(2000)],
    ["Windows line ends", "yes\r\nno", "yes\nno"],
    ["loose accents and outer space", "  e\u0301cole\n", "école"],
    ["markup", "<b>'; -- $1 \\</b>", "<b>'; -- $1 \\</b>"],
  ])("may hold %s", async (_, text, stored) => {
    const [mara, teo] = await pair();
    const { id } = await mara.createPost({ text });
    expect(await teo.getPost({ id })).toMatchObject({ text: stored, author: { id: mara.id } });
  });

  it.each([
    ["too_long", judge.repeat(2001)],
    ["overloaded_character", `a${"\u0301".repeat(500)}`],
    ["empty", "\u200F \u200B"],
    ["broken_characters", "a\0b"],
    ["too_many_mentions", mentionToken(crypto.randomUUID()).repeat(11)],
  ])("is refused as %s, in a new post and in an edit", async (reason, text) => {
    const mara = await server.visitor();
    const { id } = await mara.createPost({ text: "Fine" });
    const refusal = { code: "invalid_input", details: { fields: { text: reason } } };
    await expect(mara.createPost({ text })).rejects.toMatchObject(refusal);
    await expect(mara.editPost({ id, text })).rejects.toMatchObject(refusal);
  });

  it("has its links found in the text as stored, and again after an edit", async () => {
    const mara = await server.visitor();
    const url = "https://example.org/?by=@sam";
    const post = await mara.createPost({ text: ` 🚲\r\n${url}` });
    expect(post).toMatchObject({ links: [{ start: 3, end: 3 + url.length, url }], mentions: [] });
    expect((await mara.editPost({ id: post.id, text: "I agree.It is fine" })).links).toEqual([]);
  });
});

describe("sending a post again", () => {
  it("makes one post and uses one unit of the limit, even at the same moment", async () => {
    const mara = await server.visitor();
    const sent = await times(4, () => mara.createPost({ text: "Once", idempotencyKey: "draft" }));
    expect(new Set(idsOf(sent)).size).toBe(1);
    await times(29, () => mara.createPost({ text: "More" }));
    expect(await mara.getProfile({ id: mara.id })).toMatchObject({ postCount: 30 });
    expect(await mara.createPost({ text: "Once", idempotencyKey: "draft" })).toEqual(sent[0]);
  });

  it("answers with the post as it now is, and never with another member's", async () => {
    const [mara, teo] = await pair();
    const draft = { text: "First", idempotencyKey: "draft" };
    const { id } = await mara.createPost(draft);
    await mara.editPost({ id, text: "Second" });
    expect(await mara.createPost(draft)).toMatchObject({ id, text: "Second" });
    await mara.deletePost({ id });
    expect(await mara.createPost(draft)).toMatchObject({ id, text: null, state: "deleted" });
    expect(await teo.createPost(draft)).toMatchObject({ text: "First", author: { id: teo.id } });
  });
});

describe("who may post", () => {
  it("stops the 31st post of a day, says until when, and refunds no deletion", async () => {
    const mara = await server.visitor();
    const first = await mara.createPost({ text: "First" });
    await mara.deletePost({ id: first.id });
    await server.advance({ hours: 1 });
    const outcomes = await times(31, () => mara.createPost({ text: "More" }).catch((no) => no));

    const retryAt = new Date(Date.parse(first.createdAt) + 24 * 3_600_000).toISOString();
    const refusal = { code: "rate_limited", details: { limit: "posts", retryAt } };
    expect(outcomes.filter(({ code }) => code)).toMatchObject([refusal, refusal]);
    expect(await mara.getProfile({ id: mara.id })).toMatchObject({ postCount: 29 });

    await server.advance({ hours: 23 });
    await mara.createPost({ text: "Room for one" });
    await expect(mara.createPost({ text: "Not two" })).rejects.toMatchObject({ status: 429 });
  });

  it("asks for membership of the Space", async () => {
    const [mara, teo] = await pair();
    const { id } = await teo.createSpace({ name: "Harbour" });
    const send = (spaceId: string) => mara.createPost({ text: "Hi", spaceId, idempotencyKey: "a" });
    await expect(send(crypto.randomUUID())).rejects.toMatchObject({ code: "not_found" });
    await expect(send(id)).rejects.toMatchObject({ code: "membership_required" });
    await mara.joinSpace({ id });
    expect((await send(id)).space).toEqual({ id, name: "Harbour" });
  });

  it("lets a suspended member read, save and delete, but not post, edit or react", async () => {
    const mara = await server.visitor();
    const { id } = await mara.createPost({ text: "Before" });
    await server.suspend(mara);
    for (const write of [mara.createPost, mara.editPost, mara.setReaction]) {
      await expect(write({ id, text: "During", kind: "agree" })).rejects.toMatchObject({
        code: "suspended",
        details: { suspendedUntil: expect.any(String) },
      });
    }
    await mara.savePost({ id });
    expect((await mara.listFeed()).items).toMatchObject([{ text: "Before", saved: true }]);
    await mara.deletePost({ id });
    expect((await mara.listFeed()).items).toEqual([]);
  });
});

describe("mentions", () => {
  it("follow a rename, and notify once however often the post is edited", async () => {
    const [mara, teo] = await pair();
    const { id } = await mara.createPost({ text: "Hello" });
    const token = mentionToken(teo.id);
    for (const text of [`${token} ${token}`, "Nobody", token]) await mara.editPost({ id, text });
    await teo.updateMe({ displayName: "Teodor" });
    expect((await mara.getPost({ id })).mentions).toEqual([{ id: teo.id, displayName: "Teodor" }]);
    expect((await teo.listNotifications()).items).toMatchObject([{ kind: "mention", postId: id }]);
  });

  it("are refused across a block, except those that a post already had", async () => {
    const [mara, teo] = await pair();
    const { id, text } = await mara.createPost({ text: mentionToken(teo.id) });
    expect(await teo.getBadges()).toMatchObject({ notifications: 1 });
    await teo.block({ id: mara.id });
    await expect(mara.createPost({ text })).rejects.toMatchObject({ code: "blocked" });
    await expect(teo.createPost({ text: mentionToken(mara.id) })).rejects.toMatchObject({
      code: "blocked",
    });
    expect(await mara.editPost({ id, text: `Sorry ${text}` })).toMatchObject({
      text: `Sorry ${text}`,
    });
  });

  it("don't reach someone who muted the conversation", async () => {
    const [mara, teo] = await pair();
    const { id } = await mara.createPost({ text: "Hello" });
    await times(2, () => teo.muteConversation({ id }));
    await mara.editPost({ id, text: mentionToken(teo.id) });
    expect((await teo.listNotifications()).items).toEqual([]);
    expect(await teo.getPost({ id })).toMatchObject({ conversationMuted: true });
    await teo.unmuteConversation({ id });
    expect(await teo.getPost({ id })).toMatchObject({ conversationMuted: false });
  });
});

describe("editing", () => {
  it("keeps each earlier version, with its time, for every member to read", async () => {
    const [mara, teo] = await pair();
    const { id, createdAt } = await mara.createPost({ text: "One" });
    expect(await mara.editPost({ id, text: " One " })).toMatchObject({ editedAt: null });
    const { editedAt } = await mara.editPost({ id, text: "Two" });
    await mara.editPost({ id, text: "Three" });
    expect(await readAll((cursor) => teo.listRevisions({ id, cursor, limit: 1 }))).toMatchObject([
      { text: "Two", createdAt: editedAt },
      { text: "One", createdAt },
    ]);
  });

  it("stops at 20 edits, even if they come at once", async () => {
    const mara = await server.visitor();
    const { id } = await mara.createPost({ text: "Draft" });
    const outcomes = await times(21, (n) => mara.editPost({ id, text: `${n}` }).catch((no) => no));
    expect(outcomes.filter(({ code }) => code)).toMatchObject([
      { details: { limit: "postEdits" } },
    ]);
    expect((await mara.listRevisions({ id })).items).toHaveLength(20);
  });

  it("is for the author alone, like deleting", async () => {
    const [mara, teo] = await pair();
    const { id } = await mara.createPost({ text: "Mine" });
    for (const change of [teo.editPost, teo.deletePost]) {
      await expect(change({ id, text: "His" })).rejects.toMatchObject({ code: "forbidden" });
    }
  });
});
