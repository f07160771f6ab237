import { cases, jurySeats, reports } from "@isego/database";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { courtOf, insult, notifiedKinds, report, unanimous, vote } from "./court";
import { idsOf, readAll, serverForFile, times } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const { db } = server.services;

describe("reporting", () => {
  it("gives a waiting report with its item, and marks the item for its reporter alone", async () => {
    const { author, post } = await court.publish();
    const mara = await server.visitor();
    const filed = await report(mara, post, { articleCode: " c1 ", note: " Calls us\r\nidiots. " });

    expect(filed).toMatchObject({
      stage: "waiting",
      articleCode: "C1",
      articleTitle: "Insults",
      note: "Calls us\nidiots.",
      postId: post.id,
      item: { text: insult, state: "visible", reported: true },
      verdict: null,
      canReportAgain: false,
    });
    expect(court.hoursUntil(filed.lapsesAt)).toBe(7 * 24);
    expect((await mara.listMyReports()).items).toEqual([filed]);
    expect(await author.getPost(post)).toMatchObject({ reported: false, state: "visible" });
  });

  it("names the article in the reporter's language", async () => {
    const { post } = await court.publish();
    const mara = await server.visitor();
    await mara.updateMe({ locale: "de" });
    const { articles } = await mara.getCharter({ locale: "de" });
    const { articleTitle } = await report(mara, post, { articleCode: "C3" });
    expect(articleTitle).toBe(articles.find(({ code }) => code === "C3")?.title);
  });

  it.each([
    [{ articleCode: "P1" }, { articleCode: "not_citable" }],
    [{ articleCode: "J1" }, { articleCode: "not_citable" }],
    [{ articleCode: "C\0" }, { articleCode: "not_citable" }],
    [{ note: "Too rude" }, { note: "too_short" }],
    [{ note: "x".repeat(501) }, { note: "too_long" }],
  ])("refuses bad input (%#)", async (input, fields) => {
    const { post } = await court.publish();
    await expect(report(await server.visitor(), post, input)).rejects.toMatchObject({
      code: "invalid_input",
      details: { fields },
    });
  });

  it("refuses one's own item, a second report, the wrong type and a deleted item", async () => {
    const { author, post } = await court.publish();
    const [mara, teo] = await times(2, () => server.visitor());
    await report(mara, post);

    await expect(report(author, post)).rejects.toMatchObject({ code: "forbidden" });
    await expect(report(mara, post, { articleCode: "C2" })).rejects.toMatchObject({
      code: "already_reported",
    });
    await expect(report(teo, post, { targetType: "comment" })).rejects.toMatchObject({
      code: "not_found",
    });
    await author.deletePost(post);
    await expect(report(teo, post)).rejects.toMatchObject({ code: "not_found" });
    expect((await mara.listMyReports()).items).toMatchObject([
      { item: { state: "deleted", text: null, author: null } },
    ]);
  });

  it("is open to someone whom the author insulted and then blocked", async () => {
    const { author, post } = await court.publish();
    const mara = await server.visitor();
    await author.block({ id: mara.id });
    expect(await mara.getPost(post)).toMatchObject({ text: insult });
    expect(await report(mara, post)).toMatchObject({ stage: "waiting", item: { text: insult } });
  });

  it("allows 10 a day, of which repeats and refusals use none", async () => {
    const { author, post } = await court.publish();
    const posts = await times(10, (n) => author.createPost({ text: `Insult ${n}` }));
    const mara = await server.visitor();

    const repeats = await times(4, () => report(mara, post, { idempotencyKey: "one" }));
    expect(new Set(idsOf(repeats)).size).toBe(1);
    await expect(report(mara, post)).rejects.toMatchObject({ code: "already_reported" });
    for (const other of posts.slice(1)) await report(mara, other);

    await expect(report(mara, posts[0])).rejects.toMatchObject({
      code: "rate_limited",
      details: { limit: "reports" },
    });
    await server.advance({ days: 1 });
    await report(mara, posts[0]);

    const listed = await readAll((cursor) => mara.listMyReports({ limit: 4, cursor }));
    expect(listed.map(({ targetId }) => targetId)).toEqual(
      idsOf([post, ...posts.slice(1), posts[0]]).reverse(),
    );
  });

  it("lapses after 7 days without a case, stops counting, and can be made again", async () => {
    const { post } = await court.publish();
    const [mara, teo, ines] = await times(3, () => server.visitor());
    await report(mara, post);
    await server.advance({ days: 6, hours: 23 });
    await report(teo, post);
    await server.advance({ hours: 1 });

    expect(await report(ines, post)).toMatchObject({ stage: "waiting" });
    expect((await mara.listMyReports()).items).toMatchObject([
      { stage: "lapsed", canReportAgain: true },
    ]);
    await report(mara, post);
    expect((await mara.listMyReports()).items).toMatchObject([
      { stage: "drawing", lapsesAt: null },
      { stage: "lapsed", canReportAgain: false },
    ]);
  });
});

describe("opening a case", () => {
  it("Acceptance check 6: Case opening", async () => {
    const pool = await court.citizens(7);
    const { id, author, post, reporters } = await court.openCase();

    expect(await reporters[0].getPost(post)).toMatchObject({ state: "under_review", text: insult });
    expect(await notifiedKinds(author)).toEqual(["case_opened"]);
    const jurors = await court.seated(id, pool);
    expect(jurors).toHaveLength(5);
    for (const citizen of pool) {
      const drawn = jurors.includes(citizen);
      expect(await notifiedKinds(citizen)).toEqual(drawn ? ["summons"] : []);
      expect(idsOf((await citizen.listJuryCases()).items)).toEqual(drawn ? [id] : []);
    }
    const [{ stage, deadline }] = (await reporters[0].listMyReports()).items;
    expect([stage, court.hoursUntil(deadline)]).toEqual(["deliberating", 48]);
  });

  it("opens exactly one for 20 simultaneous reports, and all of them join it", async () => {
    await court.citizens(10);
    const { post } = await court.publish();
    const reporters = await times(20, () => server.visitor());
    await Promise.all(reporters.map((reporter) => report(reporter, post)));

    const opened = await db.select().from(cases).where(eq(cases.targetId, post.id));
    expect(opened).toHaveLength(1);
    expect(await db.$count(reports, eq(reports.caseId, opened[0].id))).toBe(20);
    expect(await db.$count(jurySeats, eq(jurySeats.caseId, opened[0].id))).toBe(5);
  });

  it("makes nobody both reporter and juror when Citizens report at once", async () => {
    const pool = await court.citizens(9);
    const { author, post } = await court.publish();
    const outcomes = await Promise.allSettled(pool.map((citizen) => report(citizen, post)));

    const [{ id }] = (await author.listMyCases()).items;
    const refused = pool.filter((_, place) => outcomes[place].status === "rejected");
    expect(refused).toHaveLength(5);
    expect(idsOf(await court.seated(id, pool))).toEqual(idsOf(refused));
  });

  it.each([
    [["C2", "C6", "C6"], "C6"],
    [["C6", "C2", "C6"], "C6"],
    [["C3", "C1", "C2"], "C3"],
    [["C3", "C1", "C2", "C2", "C2"], "C3"],
  ])("takes from %j the article %s", async (cited, articleCode) => {
    const { author, post } = await court.publish();
    for (const code of cited) await report(await server.visitor(), post, { articleCode: code });
    expect((await author.listMyCases()).items).toMatchObject([
      { articleCode, article: { code: articleCode } },
    ]);
  });

  it("lets no edit or deletion hide an insult or reset the count", async () => {
    const [juror] = await court.citizens(5);
    const { author, post } = await court.publish();
    for (const text of ["Second thoughts.", "Peace to all."]) {
      await report(await server.visitor(), post);
      await author.editPost({ id: post.id, text });
    }
    await report(await server.visitor(), post);

    expect((await juror.listJuryCases()).items).toMatchObject([
      { versions: ["Peace to all.", "Second thoughts.", insult] },
    ]);
    await expect(author.editPost({ id: post.id, text: "Sorry." })).rejects.toMatchObject({
      code: "under_review",
    });

    await author.deletePost(post);
    expect((await juror.listJuryCases()).items[0].versions).toContain(insult);
  });

  it("never tries decided text again, but tries an edit made after the verdict", async () => {
    const first = await court.tried(unanimous("no_breach"));
    const { author, post, reporters } = first;
    const judged = { code: "already_judged" };
    await expect(report(reporters[0], post)).rejects.toMatchObject(judged);
    await expect(report(await server.visitor(), post)).rejects.toMatchObject(judged);

    await author.editPost({ id: post.id, text: "A new insult." });
    expect((await reporters[0].listMyReports()).items).toMatchObject([
      { stage: "decided", canReportAgain: true },
    ]);
    const jurors = await court.citizens(5);
    const second = await court.accuse(author, post);
    await vote(jurors, second.id, unanimous("warning"));
    expect(await jurors[0].getCase(second)).toMatchObject({ versions: ["A new insult."] });
    await server.advance({ hours: 48 });
    expect((await author.listMyCases()).items).toMatchObject([
      { id: second.id, versions: ["A new insult."] },
      { id: first.id, versions: [insult] },
    ]);

    await author.editPost({ id: post.id, text: insult });
    await expect(report(reporters[0], post)).rejects.toMatchObject(judged);
  });

  it("takes three fresh reports after a void case", async () => {
    const { post, reporters } = await court.openCase();
    await server.advance({ days: 7 });
    const stages = [];
    for (const reporter of reporters) stages.push((await report(reporter, post)).stage);
    expect(stages).toEqual(["waiting", "waiting", "drawing"]);
  });
});
