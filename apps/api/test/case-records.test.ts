import { cases, charterVersions, reports } from "@isego/database";
import type { TestMember } from "@isego/dev/testing/test-server";
import { currentCharter } from "@isego/services/charter";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { courtOf, report, unanimous, vote } from "./court";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const court = courtOf(server);
const { db, clock } = server.services;

/** Leaves these members one day before their accounts and their texts are erased. */
async function aboutToLeave(...members: TestMember[]) {
  for (const member of members) await member.requestDeletion({ eraseContent: true });
  await server.advance({ days: 29 });
}

async function storedAbout({ id }: { id: string }) {
  const [row] = await db.select().from(cases).where(eq(cases.targetId, id));
  const filed = await db.select().from(reports).where(eq(reports.targetId, id)).orderBy(reports.id);
  return {
    copies: row?.copies,
    statement: row?.authorStatement,
    notes: filed.map(({ note }) => note),
  };
}

describe("a deleted member's notes and statements", () => {
  const note = "Insults the neighbours.";
  const erased = { copies: [], statement: null, notes: ["", note, note] };

  it("leave a closed case at once", async () => {
    const { id, author, post, jurors, reporters } = await court.trial();
    await author.giveStatement({ id, text: "Sorry." });
    await vote(jurors, id, unanimous("warning"));
    await aboutToLeave(author, reporters[0], jurors[0]);
    await server.advance({ days: 1 });

    expect(await storedAbout(post)).toEqual(erased);
    expect(await jurors[1].getCase({ id })).toMatchObject({ totals: { warning: 5 } });
  });

  it("stay with an open case until it closes", async () => {
    const { author, post } = await court.publish();
    const reporters = await times(3, () => server.visitor());
    await aboutToLeave(author, reporters[0]);
    const jurors = await court.citizens(5);
    for (const reporter of reporters) await report(reporter, post);
    const [{ id }] = (await author.listMyCases()).items;
    await author.giveStatement({ id, text: "Sorry." });
    await server.advance({ days: 1 });

    await expect(author.getMe()).rejects.toMatchObject({ code: "unauthenticated" });
    expect(await jurors[0].getCase({ id })).toMatchObject({
      statement: "Sorry.",
      notes: [note, note, note],
    });
    await vote(jurors, id, unanimous("suspend7"));
    await server.advance({ days: 1 });
    expect(await storedAbout(post)).toEqual(erased);
  });

  it("go with their report if it has no case", async () => {
    const { post } = await court.publish();
    const leaver = await server.visitor();
    await aboutToLeave(leaver);
    await report(leaver, post);
    await server.advance({ days: 1 });
    expect(await storedAbout(post)).toMatchObject({ notes: [] });
  });
});

describe("a new charter", () => {
  it("leaves earlier cases and reports their article as it was worded", async () => {
    const { id, jurors, reporters } = await court.trial();
    const { articles } = await currentCharter(db);
    const en = articles.en.map((article) => ({ ...article, title: "Reworded" }));
    await db
      .insert(charterVersions)
      .values({ version: "1.1.0", articles: { ...articles, en }, publishedAt: clock.now() });

    await report(reporters[0], (await court.publish()).post);
    expect(await jurors[0].getCase({ id })).toMatchObject({ article: { title: "Insults" } });
    expect((await reporters[0].listMyReports()).items).toMatchObject([
      { articleTitle: "Reworded" },
      { articleTitle: "Insults" },
    ]);
  });
});
