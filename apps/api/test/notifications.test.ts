import { mentionToken } from "@isego/contract";
import { accounts, transaction } from "@isego/database";
import type { TestMember } from "@isego/dev/testing/test-server";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { readAll, serverForFile, times, untilLockIsAwaited } from "./support";
import { startThread, textsOf } from "./thread-support";

const server = await serverForFile();
const inboxOf = (member: TestMember) => readAll((cursor) => member.listNotifications({ cursor }));
const badgeOf = async (member: TestMember) => (await member.getBadges()).notifications;

describe("who is told", () => {
  it("tells the author of what was answered, once, even if the reply also mentions them", async () => {
    const { mara, teo, ana, post, say } = await startThread(server);
    const comment = await say(teo, `${mentionToken(mara.id)} and ${mentionToken(ana.id)}`);
    const subject = {
      actor: { id: teo.id, displayName: "Teo" },
      postId: post.id,
      commentId: comment.id,
      text: comment.text,
      mentions: comment.mentions,
      readAt: null,
    };
    expect(await inboxOf(mara)).toMatchObject([{ ...subject, kind: "reply" }]);
    const [mention] = await inboxOf(ana);
    expect(mention).toMatchObject({ ...subject, kind: "mention" });
    expect(await ana.getNotification(mention)).toEqual(mention);
  });

  it("tells whom a third-level reply answers, not the author of its parent", async () => {
    const { mara, teo, ana, say } = await startThread(server);
    await say(mara, "D", await say(ana, "C", await say(teo, "B", await say(mara, "A"))));
    const inboxes = await Promise.all([mara, teo, ana].map(inboxOf));
    expect(inboxes.map(textsOf)).toEqual([["B"], ["C"], ["D"]]);
  });

  it("tells nobody of their own acts, or later of what came while they had muted it", async () => {
    const { mara, teo, say } = await startThread(server);
    await say(mara, mentionToken(mara.id));
    await mara.mute(teo);
    await say(teo, "Hello");
    await mara.unmute(teo);
    expect(await inboxOf(mara)).toEqual([]);
  });

  it("tells of a follower once, and not while they are muted", async () => {
    const { mara, teo } = await startThread(server);
    for (const act of [teo.follow, teo.unfollow, teo.follow]) await act(mara);
    expect(await inboxOf(mara)).toMatchObject([
      { kind: "follow", actor: { id: teo.id }, text: null },
    ]);
    await mara.mute(teo);
    expect(await inboxOf(mara)).toEqual([]);
  });

  it("names the Proposal whose result is in", async () => {
    const ana = await server.citizen();
    const space = await ana.createSpace({ name: "Old Town", description: "" });
    const closesAt = server.inHours(2).toISOString();
    const title = "Plant the square";
    const { id } = await ana.createProposal({
      id: space.id,
      title,
      body: "",
      options: ["Yes", "No"],
      closesAt,
    });
    await server.advance({ hours: 2 });
    expect(await inboxOf(ana)).toMatchObject([
      { kind: "proposal_result", proposal: { id, title } },
    ]);
  });
});

describe("what goes away", () => {
  it.each([
    ["it is deleted", ({ teo }, reply) => teo.deleteComment(reply)],
    ["its author is blocked", ({ mara, teo }) => mara.block(teo)],
    ["its author is muted", ({ mara, teo }) => mara.mute(teo)],
    ["the conversation is muted", ({ mara, post }) => mara.muteConversation(post)],
  ])("leaves no row, excerpt or count of a reply once %s", async (_, act) => {
    const thread = await startThread(server);
    const { mara, teo, say } = thread;
    const reply = await say(teo, "Hello");
    const [notification] = await inboxOf(mara);
    expect(await badgeOf(mara)).toBe(1);

    await act(thread, reply);
    expect(await inboxOf(mara)).toEqual([]);
    expect(await badgeOf(mara)).toBe(0);
    await expect(mara.getNotification(notification)).rejects.toMatchObject({ code: "not_found" });
  });

  it("follows a post's edits, and drops a mention that is edited away", async () => {
    const { mara, ana, post } = await startThread(server);
    await mara.editPost({ id: post.id, text: `Hi ${mentionToken(ana.id)}` });
    const { text } = await mara.editPost({ id: post.id, text: `Hello ${mentionToken(ana.id)}` });
    expect(await inboxOf(ana)).toMatchObject([{ kind: "mention", commentId: null, text }]);
    await mara.editPost({ id: post.id, text: "Hello" });
    expect(await inboxOf(ana)).toEqual([]);
    expect(await badgeOf(ana)).toBe(0);
  });
});

describe("reading", () => {
  it("marks one, or one and all before it, even if that one has gone", async () => {
    const { mara, teo, say } = await startThread(server);
    for (const text of ["1", "2", "3", "4"]) await say(teo, text);
    const [, third, second] = await inboxOf(mara);
    const unread = async () => textsOf((await inboxOf(mara)).filter(({ readAt }) => !readAt));

    await mara.markRead({ id: second.id });
    expect(await unread()).toEqual(["4", "3", "1"]);
    await teo.deleteComment({ id: third.commentId ?? "" });
    await mara.markRead({ id: third.id, andOlder: true });
    expect(await unread()).toEqual(["4"]);
    expect(await badgeOf(mara)).toBe(1);
  });

  it("keeps one member's notifications from another", async () => {
    const { mara, teo, say } = await startThread(server);
    await say(teo, "Hello");
    const [{ id }] = await inboxOf(mara);
    for (const call of [teo.getNotification, teo.markRead]) {
      await expect(call({ id })).rejects.toMatchObject({ code: "not_found" });
    }
  });

  it("counts to 100, pages through all, and fills a page past rows that have gone", async () => {
    const { mara, teo, ana, say } = await startThread(server);
    await times(3, () => say(ana, "Ana's"));
    for (let n = 0; n < 100; n += 1) await say(teo, "Teo's");
    expect(await badgeOf(mara)).toBe(100);
    expect(await inboxOf(mara)).toHaveLength(103);

    await mara.mute(teo);
    expect(await badgeOf(mara)).toBe(3);
    expect(textsOf((await mara.listNotifications({ limit: 2 })).items)).toEqual(["Ana's", "Ana's"]);
  });
});

it("lets a comment through while a member whom it mentions is being deleted", async () => {
  const { teo, ana, say } = await startThread(server);
  const { db } = server.services;

  const { saying } = await transaction(db, async (tx) => {
    await tx.delete(accounts).where(eq(accounts.email, ana.email));
    const saying = say(teo, `Farewell, ${mentionToken(ana.id)}`);
    await untilLockIsAwaited(db);
    return { saying };
  });
  expect(await saying).toMatchObject({ mentions: [{ id: ana.id, displayName: null }] });
});
