import { connect, jurySeats } from "@isego/database";
import { advanceCases } from "@isego/services/cases";
import { eq } from "drizzle-orm";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { courtOf, insult, notifiedKinds, unanimous, vote } from "./court";
import { idsOf, serverForFile } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const { db, clock } = server.services;

describe("the first deadline", () => {
  it("replaces all who haven't voted, once, and moves 24 hours", async () => {
    const { id, author, post, jurors } = await court.trial();
    await vote(jurors, id, ["hide", "hide", "warning"]);
    const reserve = await court.citizens(4);
    await server.advance({ hours: 48 });

    const substitutes = await court.seated(id, reserve);
    expect(substitutes).toHaveLength(2);
    expect(idsOf(await court.seated(id, jurors))).toEqual(idsOf(jurors.slice(0, 3)));
    expect(await notifiedKinds(substitutes[0])).toEqual(["summons"]);
    expect(court.hoursUntil((await author.getCase({ id })).deadline)).toBe(24);

    const replaced = jurors[4];
    await expect(replaced.getCase({ id })).rejects.toMatchObject({ code: "not_found" });
    await expect(vote([replaced], id, ["hide"])).rejects.toMatchObject({ code: "not_found" });
    expect((await replaced.listJuryCases()).items).toEqual([]);
    expect(await replaced.getPost(post)).toMatchObject({ text: insult });

    await vote(substitutes, id, ["no_breach"]);
    await server.advance({ hours: 24 });
    expect(await author.getCase({ id })).toMatchObject({ state: "decided", verdict: "no_breach" });
    expect(await notifiedKinds(replaced)).not.toContain("verdict");
  });

  it("leaves the seat to a juror who has no substitute, and first replaces one who can't vote", async () => {
    const { id, author, jurors } = await court.trial();
    await server.suspend(jurors[3]);
    const substitute = await server.citizen();
    await server.advance({ hours: 48 });

    const sitting = await court.seated(id, [...jurors, substitute]);
    expect(idsOf(sitting)).toEqual(idsOf([...jurors.toSpliced(3, 1), substitute]));
    await vote(sitting, id, unanimous("hide"));
    await server.advance({ hours: 24 });
    expect(await author.getCase({ id })).toMatchObject({ totals: { hide: 5 } });
  });

  it("moves by exactly 24 hours, though the job runs a little late", async () => {
    const { id, author } = await court.trial();
    const deadline = async () => Date.parse((await author.getCase({ id })).deadline);
    const first = await deadline();
    await server.advance({ hours: 50 });
    expect(await deadline()).toBe(first + 24 * 3_600_000);
  });

  it("leads to a void case if nobody ever votes", async () => {
    const { id, author, post } = await court.tried([]);
    expect(await author.getCase({ id })).toMatchObject({ state: "deliberating" });
    await server.advance({ hours: 24 });
    expect(await author.getCase({ id })).toMatchObject({ state: "void", verdict: null });
    expect(await author.getPost(post)).toMatchObject({ state: "visible" });
  });
});

describe("after downtime", () => {
  it("a substitute still gets 24 hours, and is nobody who already sits on the case", async () => {
    const { id, jurors } = await court.trial();
    await vote(jurors, id, ["hide", "hide"]);
    const substitute = await server.citizen();
    await server.advance({ days: 20 });

    expect(await court.seated(id, jurors)).toHaveLength(4);
    expect(court.hoursUntil((await substitute.getCase({ id })).deadline)).toBe(24);
  });

  it("a suspension that was due comes before a draw that could seat its member", async () => {
    const { author, post } = await court.publish();
    const [offender, ...jurors] = await court.citizens(6);
    for (const citizen of [offender, ...jurors]) await citizen.follow({ id: author.id });
    const older = await court.accuse(author, post);
    const younger = await court.accuse(offender, await offender.createPost({ text: insult }));
    await vote(jurors, younger.id, unanimous("suspend7"));
    await offender.unfollow({ id: author.id });
    await court.citizens(4);
    await server.advance({ days: 5 });

    expect(court.hoursUntil((await offender.getMe()).suspendedUntil)).toBe(7 * 24);
    expect(await author.getCase(older)).toMatchObject({ state: "drawing" });
  });

  it("a case that has waited over 7 days is void, though there are jurors by now", async () => {
    const { id, author } = await court.openCase();
    await court.citizens(5);
    await server.advance({ days: 8 });
    expect(await author.getCase({ id })).toMatchObject({ state: "void" });
  });
});

describe("two processes running the jobs at once", () => {
  it("give one jury, to the older case, one round of substitutes and one verdict", async () => {
    const log = { info: vi.fn(), error: vi.fn() };
    const otherDb = connect(server.databaseUrl, { size: 2, patient: true });
    onTestFinished(() => otherDb.$client.end());
    async function runTogetherAfter(hours: number) {
      await clock.advance(hours * 60);
      await Promise.all(
        [db, otherDb, db, otherDb].map((pool) =>
          advanceCases.runDue({ ...server.services, db: pool, log }),
        ),
      );
    }
    const { id, author } = await court.openCase();
    await court.openCase();
    const seatsEverTaken = () => db.$count(jurySeats, eq(jurySeats.caseId, id));
    const pool = await court.citizens(9);

    await runTogetherAfter(6);
    expect(await seatsEverTaken()).toBe(5);
    await vote(await court.seated(id, pool), id, ["hide", "hide", "hide", "hide"]);
    await runTogetherAfter(48);
    expect(await seatsEverTaken()).toBe(6);
    expect(await author.getCase({ id })).toMatchObject({ state: "deliberating" });
    await runTogetherAfter(24);

    expect(await notifiedKinds(author)).toEqual(["verdict", "case_opened"]);
    expect(await author.getProfile({ id: author.id })).toMatchObject({ postCount: 0 });
    expect(log.error).not.toHaveBeenCalled();
  });
});
