import { cases, entitlements } from "@isego/database";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { courtOf, insult, notifiedKinds, report, unanimous, vote } from "./court";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const { db, clock } = server.services;
const notFound = { code: "not_found" };

describe("voting", () => {
  it("locks one vote for each juror, however many arrive together", async () => {
    const { id, jurors } = await court.trial();
    const choices = ["hide", "warning", "suspend7"] as const;
    const outcomes = await times(3, (n) =>
      jurors[0].castVerdict({ id, verdict: choices[n] }).then(
        () => choices[n],
        ({ code }) => code,
      ),
    );
    const accepted = outcomes.filter((outcome) => outcome !== "already_voted");
    expect(accepted).toHaveLength(1);
    expect(await jurors[0].getCase({ id })).toMatchObject({ myVote: accepted[0] });
  });

  it("is for the jury alone, and the case for jury and author alone", async () => {
    const { id, jurors, reporters } = await court.trial();
    const outsider = await server.citizen();
    await expect(outsider.castVerdict({ id, verdict: "hide" })).rejects.toMatchObject(notFound);
    await expect(outsider.getCase({ id })).rejects.toMatchObject(notFound);
    await expect(reporters[0].getCase({ id })).rejects.toMatchObject(notFound);
    await expect(jurors[0].giveStatement({ id, text: "Sorry." })).rejects.toMatchObject(notFound);
  });

  it("needs an unsuspended Citizen, but a vote once cast stands", async () => {
    const { id, author, jurors } = await court.trial();
    await vote(jurors, id, ["warning"]);
    await server.suspend(jurors[1]);
    await db.delete(entitlements);
    await expect(vote([jurors[1]], id, ["hide"])).rejects.toMatchObject({ code: "suspended" });
    await expect(vote([jurors[2]], id, ["hide"])).rejects.toMatchObject({
      code: "citizen_required",
    });

    await server.advance({ hours: 48 });
    await server.advance({ hours: 24 });
    expect(await author.getCase({ id })).toMatchObject({ verdict: "warning" });
  });

  it("ends at the deadline, like the statement, even if no job has run", async () => {
    const { id, author, jurors } = await court.trial();
    await clock.advance(48 * 60);
    await expect(vote(jurors, id, ["hide"])).rejects.toMatchObject({ code: "closed" });
    await expect(author.giveStatement({ id, text: "Wait." })).rejects.toMatchObject({
      code: "closed",
    });
    expect(await author.getCase({ id })).toMatchObject({ canGiveStatement: false });
  });
});

describe("the statement", () => {
  it("is given once, from the opening on, and reaches the jury", async () => {
    const { id, author } = await court.openCase();
    expect(await author.getCase({ id })).toMatchObject({
      state: "drawing",
      canGiveStatement: true,
    });
    await author.giveStatement({ id, text: "I meant the plan." });
    await expect(author.giveStatement({ id, text: "Also…" })).rejects.toMatchObject({
      code: "already_stated",
    });

    const [juror] = await court.citizens(5);
    await server.advance({ hours: 6 });
    expect(await juror.getCase({ id })).toMatchObject({ statement: "I meant the plan." });
  });

  it("can still come with five votes in, since no verdict falls before the deadline", async () => {
    const { id, author, jurors } = await court.trial();
    await vote(jurors, id, unanimous("hide"));
    await server.advance({ hours: 47 });
    await author.giveStatement({ id, text: "Sorry." });
    expect(await author.getCase({ id })).toMatchObject({
      state: "deliberating",
      verdict: null,
      totals: null,
      statement: "Sorry.",
    });
  });
});

describe("the verdict", () => {
  it("Acceptance check 8: Verdict tally", async () => {
    const { id, author, post, jurors, reporters } = await court.tried([
      "hide",
      "hide",
      "hide",
      "warning",
      "no_breach",
    ]);
    const outcome = { verdict: "hide", totals: { no_breach: 1, hide: 3, warning: 1, suspend7: 0 } };
    const placeholder = { state: "hidden", hiddenUnder: "C1", text: null, author: null };

    expect(await reporters[0].getPost(post)).toMatchObject(placeholder);
    expect(await author.getCase({ id })).toMatchObject({
      ...outcome,
      state: "decided",
      versions: [insult],
    });
    expect(await jurors[0].getCase({ id })).toMatchObject({ ...outcome, versions: [], notes: [] });
    expect((await reporters[0].listMyReports()).items).toMatchObject([
      { ...outcome, stage: "decided", item: placeholder, canReportAgain: false },
    ]);
    for (const member of [author, ...jurors, ...reporters]) {
      expect((await notifiedKinds(member))[0]).toBe("verdict");
    }
    expect((await jurors[0].listJuryCases()).items).toEqual([]);
    await expect(report(await server.visitor(), post)).rejects.toMatchObject(notFound);
  });

  it("Acceptance check 9: Split verdict", async () => {
    const { id, author } = await court.tried(["warning", "warning", "hide", "hide", "suspend7"]);
    expect(await author.getCase({ id })).toMatchObject({ state: "decided", verdict: "hide" });
  });

  it.each([
    ["no_breach", "visible", "active"],
    ["hide", "hidden", "active"],
    ["warning", "visible", "active"],
    ["suspend7", "hidden", "suspended"],
  ] as const)("%s leaves the post %s and its author %s", async (verdict, state, status) => {
    const { author, post } = await court.tried(unanimous(verdict));
    expect(await author.getPost(post)).toMatchObject({ state, text: insult });
    expect(await author.getMe()).toMatchObject({ status });
    expect((await author.listNotifications()).items[0]).toMatchObject({
      case: { role: "author", verdict },
    });
  });

  it("hides a comment, and leaves its post and its replies", async () => {
    const jurors = await court.citizens(5);
    const { author: host, post } = await court.publish("The bridge reopens.");
    const author = await server.visitor();
    const comment = await author.createComment({ id: post.id, text: insult });
    await host.createComment({ id: post.id, parentId: comment.id, text: "Steady on." });
    const { id, reporters } = await court.accuse(author, comment);
    await vote(jurors, id, unanimous("hide"));
    await server.advance({ hours: 48 });

    expect(await host.getPost(post)).toMatchObject({ state: "visible", commentCount: 1 });
    expect((await host.listComments({ id: post.id })).items).toMatchObject([
      { text: null, hiddenUnder: "C1" },
      { text: "Steady on." },
    ]);
    const pointer = { targetType: "comment", targetId: comment.id, postId: post.id };
    expect(await author.getCase({ id })).toMatchObject({ ...pointer, versions: [insult] });
    expect((await reporters[0].listMyReports()).items).toMatchObject([pointer]);
  });

  it.each(["no_breach", "suspend7"] as const)(
    "%s falls on a deleted post too, without bringing it back",
    async (verdict) => {
      const { id, author, post, jurors, reporters } = await court.trial();
      await author.deletePost(post);
      for (const reader of [author, jurors[0]]) {
        expect(await reader.getCase({ id })).toMatchObject({ versions: [insult] });
      }
      await vote(jurors, id, unanimous(verdict));
      await server.advance({ hours: 48 });

      expect(await author.getCase({ id })).toMatchObject({ verdict, versions: [] });
      expect((await reporters[0].listMyReports()).items).toMatchObject([
        { item: { state: "deleted", text: null } },
      ]);
      expect(await db.select().from(cases).where(eq(cases.id, id))).toMatchObject([{ copies: [] }]);
    },
  );
});
