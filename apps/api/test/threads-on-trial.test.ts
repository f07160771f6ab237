import { describe, expect, it } from "vitest";
import { courtOf, insult, notifiedKinds, unanimous, vote } from "./court";
import { serverForFile } from "./support";
import { startThread, textsOf } from "./thread-support";

const server = await serverForFile();
const court = courtOf(server);
const notFound = { code: "not_found" };

describe("a post under review", () => {
  /** Opens a case on Mara's post, under which she has commented. */
  async function openPostCase() {
    const thread = await startThread(server);
    const jurors = await court.citizens(5);
    await thread.say(thread.mara, "I stand by my post.");
    const { id: caseId } = await court.accuse(thread.mara, thread.post);
    return { ...thread, jurors, caseId };
  }

  it("is a placeholder with an empty thread for its jurors", async () => {
    const { post, jurors, read } = await openPostCase();

    expect(await jurors[0].getPost(post)).toMatchObject({
      text: null,
      author: null,
      commentCount: 0,
    });
    expect(await read(jurors[0])).toEqual([]);
  });

  it("does not reveal its author to a juror through a `blocked` refusal", async () => {
    const { mara, post, jurors, say } = await openPostCase();
    await jurors[0].block(mara);

    await expect(say(jurors[0], "Who wrote this?")).rejects.toMatchObject(notFound);
    await expect(jurors[0].setReaction({ id: post.id, kind: "agree" })).rejects.toMatchObject(
      notFound,
    );
  });

  it("shows its thread to its jurors again after the verdict", async () => {
    const { jurors, caseId, read } = await openPostCase();
    await vote(jurors, caseId, unanimous("no_breach"));
    await server.advance({ hours: 48 });

    expect(textsOf(await read(jurors[0]))).toEqual(["I stand by my post."]);
  });
});

describe("a comment under review", () => {
  it("is labelled for members, while its jurors get no hint of its author", async () => {
    const { mara, teo, ana, say, read } = await startThread(server);
    const [juror] = await court.citizens(5);
    const parent = await say(juror, "B", await say(mara, "A"));
    const accused = await say(teo, insult, parent);
    const answer = await say(ana, "Steady on.", accused);
    await court.accuse(teo, accused);

    expect((await read(mara)).slice(2)).toMatchObject([
      { state: "under_review", text: insult, author: { id: teo.id } },
      { replyTo: { id: teo.id } },
    ]);
    expect(await notifiedKinds(juror)).toEqual(["summons"]);

    await juror.mute(teo);
    const thread = await read(juror);
    expect(thread.slice(2)).toMatchObject([
      { text: null, author: null, muted: false },
      { text: "Steady on.", replyTo: null },
    ]);
    const seen = [
      thread,
      await juror.getComment(accused),
      await juror.getComment(answer),
      await juror.listReplies({ id: parent.id }),
    ];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${teo.id}|Teo|${insult}`));
    expect((await juror.listMemberComments({ id: teo.id })).items).toEqual([]);
    await expect(say(juror, "Who wrote this?", accused)).rejects.toMatchObject(notFound);
  });
});

describe("a hidden comment", () => {
  it("is a placeholder until its last reply goes, and only its author reads it", async () => {
    const { mara, teo, ana, post, say, read } = await startThread(server);
    const jurors = await court.citizens(5);
    const accused = await say(teo, insult);
    const answer = await say(ana, "Steady on.", accused);
    await vote(jurors, (await court.accuse(teo, accused)).id, unanimous("hide"));
    await server.advance({ hours: 48 });

    const hidden = { state: "hidden", hiddenUnder: "C1" };
    expect(await read(mara)).toMatchObject([{ ...hidden, text: null, author: null }, answer]);
    expect(textsOf(await read(teo))).toEqual([insult, "Steady on."]);
    expect(await notifiedKinds(mara)).toEqual([]);
    await expect(say(teo, "And another thing", accused)).rejects.toMatchObject(notFound);

    await ana.deleteComment(answer);
    expect(await read(mara)).toEqual([]);
    await expect(mara.getComment(accused)).rejects.toMatchObject(notFound);
    expect(await teo.getComment(accused)).toMatchObject({ ...hidden, text: insult });
    expect(textsOf((await teo.listMemberComments({ id: teo.id })).items)).toEqual([insult]);

    await teo.deleteComment(accused);
    expect(await mara.getPost(post)).toMatchObject({ commentCount: 0 });
  });
});

describe("a case's notifications", () => {
  it("tell each member their part and the verdict, and name no item or member", async () => {
    const { id, author, reporters, jurors } = await court.tried(unanimous("warning"));
    const row = (kind: string, role: string, verdict: string | null) => ({
      kind,
      case: { id, role, verdict },
      actor: null,
      postId: null,
      commentId: null,
      text: null,
    });
    const pages = await Promise.all(
      [jurors[0], author, reporters[0]].map((member) => member.listNotifications()),
    );
    expect(pages.map(({ items }) => items)).toMatchObject([
      [row("verdict", "juror", "warning"), row("summons", "juror", null)],
      [row("verdict", "author", "warning"), row("case_opened", "author", null)],
      [row("verdict", "reporter", "warning")],
    ]);
  });

  it("count a summons until the juror votes, is replaced, or the case closes", async () => {
    const { id, jurors } = await court.trial();
    const [voter, , , , absent] = jurors;
    expect(await voter.getBadges()).toEqual({ notifications: 1, summons: 1 });
    await vote(jurors, id, ["hide", "hide", "hide", "hide"]);
    expect(await voter.getBadges()).toEqual({ notifications: 1, summons: 0 });

    const substitute = await server.citizen();
    await server.advance({ hours: 48 });
    expect(await absent.getBadges()).toEqual({ notifications: 0, summons: 0 });
    expect(await notifiedKinds(absent)).toEqual([]);
    expect(await substitute.getBadges()).toMatchObject({ summons: 1 });

    await server.advance({ hours: 24 });
    expect(await substitute.getBadges()).toMatchObject({ summons: 0 });
  });

  it("hold back a reply for as long as its reader judges the post above it", async () => {
    const { mara, teo, post, say } = await startThread(server);
    const jurors = await court.citizens(5);
    await say(teo, "Agreed", await say(jurors[0], "Yes"));
    await vote(jurors, (await court.accuse(mara, post)).id, unanimous("no_breach"));
    expect(await notifiedKinds(jurors[0])).toEqual(["summons"]);
    await server.advance({ hours: 48 });
    expect(await notifiedKinds(jurors[0])).toEqual(["verdict", "summons", "reply"]);
  });
});
