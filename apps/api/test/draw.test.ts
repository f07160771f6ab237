import { cases, entitlements, jurySeats, oaths } from "@isego/database";
import { advanceCases } from "@isego/services/cases";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { courtOf, insult, notifiedKinds, report, unanimous } from "./court";
import { idsOf, serverForFile, times } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const { db, clock } = server.services;

describe("the draw", () => {
  it("Acceptance check 7: Juror exclusion", async () => {
    const { author, post } = await court.publish();
    const [follower, ...others] = await court.citizens(5);
    await follower.follow({ id: author.id });
    const { id } = await court.accuse(author, post);
    expect(await author.getCase({ id })).toMatchObject({ state: "drawing", deadline: null });

    others.push(await server.citizen());
    await server.advance({ hours: 6 });
    expect(idsOf(await court.seated(id, [follower, ...others]))).toEqual(idsOf(others));
  });

  it("gives the eligible equal chances, and others none", { timeout: 240_000 }, async () => {
    await court.trial();
    const [author, follower, followed, lapsed, suspended, leaving, unsworn, expired, ...reporters] =
      await court.citizens(11);
    const post = await author.createPost({ text: insult });
    await report(lapsed, post);
    await db.update(cases).set({ dueAt: null });
    await server.advance({ days: 7 });

    await follower.follow({ id: author.id });
    await author.follow({ id: followed.id });
    await server.suspend(suspended);
    await leaving.requestDeletion();
    await db.delete(oaths).where(eq(oaths.memberId, unsworn.id));
    await db
      .update(entitlements)
      .set({ product: "yearly", expiresAt: clock.now() })
      .where(eq(entitlements.memberId, expired.id));
    const eligible = await court.citizens(10);
    await author.block({ id: eligible[0].id });
    await eligible[1].block({ id: author.id });
    await db.insert(entitlements).values({
      memberId: eligible[2].id,
      store: "test",
      storeTransactionId: "a second purchase",
      product: "lifetime",
      active: true,
    });
    for (const reporter of reporters) await report(reporter, post);
    const [{ id }] = (await author.listMyCases()).items;

    const juries: (string | null)[][] = [];
    while (juries.length < 400) {
      const seats = await db.delete(jurySeats).where(eq(jurySeats.caseId, id)).returning();
      juries.push(seats.map(({ jurorId }) => jurorId).sort());
      await db.update(cases).set({ state: "drawing", dueAt: clock.now() }).where(eq(cases.id, id));
      await advanceCases.runDue(server.services);
    }

    expect(new Set(juries.flat())).toEqual(new Set(idsOf(eligible)));
    // 200 seats each, with a standard deviation of 10: a fair draw fails under 1 run in 10^10.
    for (const citizen of eligible) {
      const seats = juries.filter((jury) => jury.includes(citizen.id)).length;
      expect(Math.abs(seats - 200)).toBeLessThanOrEqual(70);
    }
    // Of the 252 possible juries about 200 turn up, with a standard deviation of 5.
    expect(new Set(juries.map(String)).size).toBeGreaterThan(160);
  });

  it("seats nobody until there are five, and tries again every 6 hours", async () => {
    const pool = await court.citizens(4);
    const { id, author } = await court.openCase();
    await server.advance({ hours: 6 });
    pool.push(await server.citizen());
    await server.advance({ hours: 5 });
    expect(await court.seated(id, pool)).toEqual([]);

    await server.advance({ hours: 1 });
    expect(await court.seated(id, pool)).toHaveLength(5);
    expect(court.hoursUntil((await author.getCase({ id })).deadline)).toBe(48);
  });

  it("makes a case void after 7 days without a jury, and says so", async () => {
    const { id, author, post, reporters } = await court.openCase();
    await server.advance({ days: 6, hours: 23 });
    expect(await author.getCase({ id })).toMatchObject({ state: "drawing" });

    await server.advance({ hours: 1 });
    expect(await author.getCase({ id })).toMatchObject({
      state: "void",
      verdict: null,
      totals: null,
    });
    expect(await author.getPost(post)).toMatchObject({ state: "visible" });
    expect(await notifiedKinds(author)).toEqual(["verdict", "case_opened"]);
    expect(await notifiedKinds(reporters[0])).toEqual(["verdict"]);
    expect((await reporters[0].listMyReports()).items).toMatchObject([
      { stage: "void", canReportAgain: true },
    ]);
  });

  it("rests a juror for 14 days from being drawn", async () => {
    const { jurors } = await court.tried(unanimous("no_breach"));
    await server.advance({ days: 11, hours: 20 });
    const { id } = await court.openCase();
    expect(await court.seated(id, jurors)).toEqual([]);
    await server.advance({ hours: 6 });
    expect(await court.seated(id, jurors)).toHaveLength(5);
  });

  it("never seats one member twice when cases open together", async () => {
    const pool = await court.citizens(20);
    const opened = await times(4, () => court.openCase());
    const juries = await Promise.all(opened.map(({ id }) => court.seated(id, pool)));
    expect(idsOf(juries.flat()).sort()).toEqual(idsOf(pool).sort());
  });

  it("serves the oldest case first, even if a younger one fell due before it", async () => {
    const older = await court.openCase();
    await server.advance({ hours: 3 });
    await court.openCase();
    await server.advance({ hours: 3 });
    const pool = await court.citizens(5);
    await server.advance({ hours: 6 });
    expect(await court.seated(older.id, pool)).toHaveLength(5);
  });
});
