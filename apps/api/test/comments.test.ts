import { randomUUID } from "node:crypto";
import { mentionToken } from "@isego/contract";
import { quotaUses, transaction } from "@isego/database";
import { eraseCommentsOf } from "@isego/services/comments";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";
import { startThread, textsOf } from "./thread-support";

const server = await serverForFile();
const notFound = { code: "not_found" };

describe("commenting", () => {
  it("cleans the text, and finds its links and mentions", async () => {
    const { mara, teo, ana, post, say } = await startThread(server);
    const comment = await say(
      teo,
      ` (https://example.org/Ward_(east)).\r\n${mentionToken(ana.id)} `,
    );
    expect(comment).toMatchObject({
      text: `(https://example.org/Ward_(east)).\n${mentionToken(ana.id)}`,
      links: [{ start: 1, url: "https://example.org/Ward_(east)" }],
      mentions: [{ id: ana.id, displayName: "Ana" }],
      author: { id: teo.id },
      postId: post.id,
      parentId: null,
      depth: 0,
    });
    expect(await mara.getPost(post)).toMatchObject({ commentCount: 1 });
  });

  it("takes 1,000 characters as people count them", async () => {
    const { teo, say } = await startThread(server);
    await say(teo, "👩🏽‍⚖️".repeat(1000));
    await expect(say(teo, "👩🏽‍⚖️".repeat(1001))).rejects.toMatchObject({
      details: { fields: { text: "too_long" } },
    });
    await expect(say(teo, "\u200F \u200B")).rejects.toMatchObject({
      details: { fields: { text: "empty" } },
    });
  });

  it("keeps a reply to the third level on that level, and says whom it answers", async () => {
    const { mara, teo, ana, say } = await startThread(server);
    const a = await say(mara, "A");
    const b = await say(teo, "B", a);
    const c = await say(ana, "C", b);
    const d = await say(mara, "D", c);
    expect(c).toMatchObject({ depth: 2, parentId: b.id, replyTo: null });
    expect(await teo.getComment(d)).toMatchObject({
      depth: 2,
      parentId: b.id,
      replyTo: { id: ana.id, displayName: "Ana" },
      ancestors: [
        { id: a.id, replyCount: 3 },
        { id: b.id, replyCount: 2 },
      ],
    });

    await ana.deleteComment(c);
    expect(await teo.getComment(d)).toMatchObject({ replyTo: null });
  });

  it("refuses a parent that is unknown, deleted or in another thread, and a deleted post", async () => {
    const { mara, teo, post, say, read } = await startThread(server);
    const elsewhere = await (await startThread(server)).say(teo, "Elsewhere");
    const gone = await say(teo, "Gone");
    const kept = await say(teo, "Kept", gone);
    await teo.deleteComment(gone);
    for (const parent of [{ id: randomUUID() }, gone, elsewhere]) {
      await expect(say(teo, "Hello?", parent)).rejects.toMatchObject(notFound);
    }

    await mara.deletePost(post);
    await expect(say(teo, "Hello?")).rejects.toMatchObject(notFound);
    await expect(say(teo, "Hello?", kept)).rejects.toMatchObject(notFound);
    expect(textsOf(await read(teo))).toEqual([null, "Kept"]);
  });

  it("makes one comment of repeated sends, and answers with it as it now is", async () => {
    const { mara, teo, post, read } = await startThread(server);
    const send = () => teo.createComment({ id: post.id, text: "Once", idempotencyKey: "draft" });
    const sent = await times(5, send);
    expect(idsOf(await read(mara))).toEqual([...new Set(idsOf(sent))]);
    expect(await mara.getPost(post)).toMatchObject({ commentCount: 1 });

    await teo.deleteComment(sent[0]);
    await mara.block(teo);
    expect(await send()).toMatchObject({ id: sent[0].id, state: "deleted", text: null });
  });

  it("allows 500 a day, of which a repeat or a refusal takes none and a delete refunds none", async () => {
    const { teo, post, say } = await startThread(server);
    const expiresAt = server.inHours(1);
    await server.services.db
      .insert(quotaUses)
      .values(Array(498).fill({ subject: teo.id, quota: "comments", expiresAt }));
    await times(2, () => teo.createComment({ id: post.id, text: "499", idempotencyKey: "draft" }));
    await expect(say(teo, "Lost", { id: randomUUID() })).rejects.toMatchObject(notFound);
    await teo.deleteComment(await say(teo, "500"));
    await expect(say(teo, "501")).rejects.toMatchObject({
      code: "rate_limited",
      details: { limit: "comments", retryAt: expiresAt.toISOString() },
    });

    await server.advance({ hours: 1 });
    expect(await say(teo, "501")).toMatchObject({ text: "501" });
  });

  it("lets a suspended member delete but not comment", async () => {
    const { teo, say, read } = await startThread(server);
    const comment = await say(teo, "Before");
    await server.suspend(teo);
    await expect(say(teo, "After")).rejects.toMatchObject({ code: "suspended" });
    await teo.deleteComment(comment);
    expect(await read(teo)).toEqual([]);
  });
});

describe("blocks and mutes", () => {
  const blocked = { code: "blocked" };

  it("stops replies and mentions both ways, and hides nothing from others", async () => {
    const { mara, teo, ana, say, read } = await startThread(server);
    const byTeo = await say(teo, "Teo's");
    const byAna = await say(ana, "Ana's");
    await ana.block(teo);
    await expect(say(teo, "Hey", byAna)).rejects.toMatchObject(blocked);
    await expect(say(ana, "Hey", byTeo)).rejects.toMatchObject(blocked);
    await expect(say(teo, mentionToken(ana.id))).rejects.toMatchObject(blocked);
    expect(await read(mara)).toEqual([byTeo, byAna]);
  });

  it("closes a member's whole thread to whom they blocked", async () => {
    const { mara, teo, ana, say } = await startThread(server);
    await mara.block(teo);
    await expect(say(teo, "Hey")).rejects.toMatchObject(blocked);
    await expect(say(teo, "Hey", await say(ana, "Ana's"))).rejects.toMatchObject(blocked);
  });

  it.each(["mute", "block"] as const)(
    "folds comments after a %s, and keeps them on the profile",
    async (silence) => {
      const { teo, ana, say, read } = await startThread(server);
      for (const text of ["1", "2", "3"]) await say(teo, text);
      await ana[silence](teo);
      expect((await read(ana))[0]).toMatchObject({ text: "1", muted: true });
      const listed = await readAll((cursor) =>
        ana.listMemberComments({ id: teo.id, limit: 2, cursor }),
      );
      expect(textsOf(listed)).toEqual(["3", "2", "1"]);
    },
  );
});

describe("deleting", () => {
  it("leaves a placeholder where replies remain", async () => {
    const { mara, teo, ana, post, say, read } = await startThread(server);
    const a = await say(teo, `A https://example.org ${mentionToken(ana.id)}`);
    await say(mara, "C", await say(ana, "B", a));
    await times(2, () => teo.deleteComment(a));
    expect(await read(teo)).toMatchObject([
      { state: "deleted", text: null, author: null, links: [], mentions: [], replyCount: 2 },
      { text: "B" },
      { text: "C" },
    ]);
    expect(await mara.getPost(post)).toMatchObject({ commentCount: 2 });
    expect((await teo.listMemberComments({ id: teo.id })).items).toEqual([]);
  });

  it("removes the placeholders above the last reply with it", async () => {
    const { teo, say, read } = await startThread(server);
    const a = await say(teo, "A");
    const b = await say(teo, "B", a);
    const c = await say(teo, "C", b);
    await teo.deleteComment(b);
    expect(await read(teo)).toMatchObject([{ replyCount: 2 }, { text: null }, { text: "C" }]);
    await teo.deleteComment(c);
    expect(await read(teo)).toEqual([a]);
    await expect(teo.getComment(b)).rejects.toMatchObject(notFound);
    await expect(teo.listReplies({ id: b.id })).rejects.toMatchObject(notFound);
  });

  it("is for the comment's author alone", async () => {
    const { mara, teo, say } = await startThread(server);
    await expect(mara.deleteComment(await say(teo, "Mine"))).rejects.toMatchObject({
      code: "forbidden",
    });
  });

  it("erases all of one member's comments", async () => {
    const { mara, teo, ana, post, say, read } = await startThread(server);
    const kept = await say(ana, "Kept", await say(teo, "Above"));
    await say(teo, "Below", kept);
    await say(teo, "Alone too", await say(teo, "Alone"));
    await transaction(server.services.db, (tx) => eraseCommentsOf(tx, teo.id));
    expect(await read(mara)).toMatchObject([{ text: null, replyCount: 1 }, kept]);
    expect(await mara.getPost(post)).toMatchObject({ commentCount: 1 });
  });

  it("agrees with a recount after simultaneous replies and deletes", async () => {
    const { mara, post, say, read } = await startThread(server);
    const crowd = await times(6, () => server.visitor());
    const live = new Map((await times(6, (n) => say(crowd[n], "Top"))).map((c) => [c.id, c]));

    for (let round = 0; round < 4; round += 1) {
      const acts = [...live.values()].flatMap((comment, n) => [
        say(crowd[(n + round) % 6], "Reply", comment).then(
          (reply) => live.set(reply.id, reply),
          (refusal) => expect(refusal).toMatchObject(notFound),
        ),
        (n + round) % 3 === 0 &&
          crowd
            .find(({ id }) => id === comment.author?.id)
            ?.deleteComment(comment)
            .then(() => live.delete(comment.id)),
      ]);
      await Promise.all(acts);
    }

    const rows = await read(mara);
    const recount = (id: string): number =>
      rows.filter((row) => row.parentId === id).reduce((sum, row) => sum + 1 + recount(row.id), 0);
    expect(rows.map((row) => row.replyCount)).toEqual(idsOf(rows).map(recount));
    expect(rows.filter((row) => row.text === null && row.replyCount === 0)).toEqual([]);
    expect(new Set(idsOf(rows.filter((row) => row.text)))).toEqual(new Set(live.keys()));
    expect(await mara.getPost(post)).toMatchObject({ commentCount: live.size });
  });
});
