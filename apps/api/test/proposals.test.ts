import { randomUUID } from "node:crypto";
import { entitlements, notifications } from "@isego/database";
import { closeProposals } from "@isego/services/proposals";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";

const server = await serverForFile();
const { db, clock } = server.services;
const inMinutes = (minutes: number) => server.inHours(minutes / 60);

async function openSpace() {
  const author = await server.citizen("Mara Lind");
  const space = await author.createSpace({ name: `Space ${randomUUID()}` });
  const draft = {
    id: space.id,
    title: "Close the square to cars",
    body: "On Sundays, for a year.",
    options: ["Yes", "No", "Summer only"],
    closesAt: inMinutes(120).toISOString(),
  };
  return { author, space, draft };
}

async function openProposal() {
  const { author, space, draft } = await openSpace();
  const { id } = await author.createProposal(draft);
  return { author, space, draft, id };
}

describe("creating a Proposal", () => {
  it("refuses a Visitor who is in the Space, and a Citizen who is not", async () => {
    const { space, draft } = await openSpace();
    const [visitor, outsider] = await Promise.all([server.visitor(), server.citizen()]);
    await visitor.joinSpace(space);
    await expect(visitor.createProposal(draft)).rejects.toMatchObject({ code: "citizen_required" });
    await expect(outsider.createProposal(draft)).rejects.toMatchObject({
      code: "membership_required",
    });
    expect((await visitor.listProposals({ id: space.id })).items).toEqual([]);
  });

  it.each([
    [["Yes"], { options: "too_short" }],
    [[..."abcdefg"], { options: "too_long" }],
    [["Yes", " YES "], { options: "duplicate" }],
    [["Yes", " "], { "options.1": "empty" }],
  ])("refuses the options %j", async (options, fields) => {
    const { author, draft } = await openSpace();
    await expect(author.createProposal({ ...draft, options })).rejects.toMatchObject({
      details: { fields },
    });
  });

  it("closes from 1 hour to 90 days ahead", async () => {
    const { author, draft } = await openSpace();
    const closingIn = (minutes: number) =>
      author.createProposal({ ...draft, closesAt: inMinutes(minutes).toISOString() });
    const ninetyDays = 90 * 24 * 60;

    for (const minutes of [60, ninetyDays]) expect((await closingIn(minutes)).state).toBe("open");
    for (const minutes of [-60, 59, ninetyDays + 1]) {
      await expect(closingIn(minutes)).rejects.toMatchObject({
        details: { fields: { closesAt: "out_of_range" } },
      });
    }
  });

  it("answers a repeat with the Proposal as it now is", async () => {
    const { author, draft } = await openSpace();
    const keyed = { ...draft, idempotencyKey: "once" };
    const [first, second] = await times(2, () => author.createProposal(keyed));
    expect(second).toEqual(first);
    await server.advance({ hours: 3 });
    expect(await author.createProposal(keyed)).toMatchObject({ id: first.id, state: "closed" });
  });

  it("allows 20 a day, and pages them newest first", async () => {
    const { author, space, draft } = await openSpace();
    const made = [];
    for (let n = 0; n < 20; n += 1) made.unshift(await author.createProposal(draft));
    await expect(author.createProposal(draft)).rejects.toMatchObject({
      details: { limit: "proposals" },
    });
    const listed = await readAll((cursor) =>
      author.listProposals({ id: space.id, limit: 7, cursor }),
    );
    expect(idsOf(listed)).toEqual(idsOf(made));
  });

  it("leaves it out of the list of whoever muted its author", async () => {
    const { author, space, id } = await openProposal();
    const teo = await server.citizen();
    await teo.mute(author);
    expect((await teo.listProposals({ id: space.id })).items).toEqual([]);
    expect(await teo.voteOnProposal({ id, optionIndex: 1 })).toMatchObject({ myVote: 1 });
  });
});

describe("voting", () => {
  it("keeps the tally from everyone who hasn't voted, the author too, until the close", async () => {
    const { author, space, id } = await openProposal();
    const [voter, other, visitor] = await Promise.all([
      server.citizen(),
      server.citizen(),
      server.visitor(),
    ]);
    expect(await voter.voteOnProposal({ id, optionIndex: 0 })).toMatchObject({
      myVote: 0,
      tally: [1, 0, 0],
    });

    const expectTally = async (tally: number[] | null) => {
      for (const reader of [author, other, visitor]) {
        expect(await reader.getProposal({ id })).toMatchObject({ myVote: null, tally });
        expect((await reader.listProposals({ id: space.id })).items).toMatchObject([{ tally }]);
      }
    };
    await expectTally(null);
    await server.advance({ hours: 2 });
    await expectTally([1, 0, 0]);
  });

  it("refuses a Visitor, a suspended Citizen, and an option that isn't there", async () => {
    const { author, id } = await openProposal();
    const [visitor, suspended] = await Promise.all([server.visitor(), server.citizen()]);
    await server.suspend(suspended);
    const vote = { id, optionIndex: 0 };
    await expect(visitor.voteOnProposal(vote)).rejects.toMatchObject({ code: "citizen_required" });
    await expect(suspended.voteOnProposal(vote)).rejects.toMatchObject({ code: "suspended" });
    await expect(author.voteOnProposal({ id, optionIndex: 3 })).rejects.toMatchObject({
      details: { fields: { optionIndex: "out_of_range" } },
    });
    expect((await author.voteOnProposal(vote)).tally).toEqual([1, 0, 0]);
  });

  it("counts each member's last vote once, however many change theirs at once", async () => {
    const { id } = await openProposal();
    const voters = await times(5, () => server.citizen());
    await times(30, (n) => voters[n % 5].voteOnProposal({ id, optionIndex: n % 3 }));

    const seen = await Promise.all(voters.map((voter) => voter.getProposal({ id })));
    const recount = [0, 1, 2].map(
      (option) => seen.filter(({ myVote }) => myVote === option).length,
    );
    expect(seen[0].tally).toEqual(recount);
  });

  it("ends at the deadline, even if no job has run", async () => {
    const { author, id } = await openProposal();
    await author.voteOnProposal({ id, optionIndex: 2 });
    await clock.advance(120);
    await expect(author.voteOnProposal({ id, optionIndex: 0 })).rejects.toMatchObject({
      code: "closed",
    });
    expect(await author.getProposal({ id })).toMatchObject({ state: "closed", tally: [0, 0, 1] });
  });

  it("tells the voters and the author the result, once, and nobody else", async () => {
    const { author, space, id } = await openProposal();
    const [yes, no, silent] = await times(3, () => server.citizen());
    await silent.joinSpace(space);
    await yes.voteOnProposal({ id, optionIndex: 0 });
    await no.voteOnProposal({ id, optionIndex: 1 });
    const told = () =>
      db
        .select({ id: notifications.recipientId })
        .from(notifications)
        .where(eq(notifications.proposalId, id));

    await server.advance({ hours: 1 });
    expect(await told()).toEqual([]);
    await clock.advance(60);
    await times(3, () => closeProposals.runDue(server.services));
    expect(idsOf(await told()).sort()).toEqual(idsOf([author, yes, no]).sort());
  });
});

describe("after a downgrade", () => {
  it("keeps the member's Space, Proposal and vote, and stops new ones", async () => {
    const { author, space, draft, id } = await openProposal();
    await author.voteOnProposal({ id, optionIndex: 1 });
    await db
      .update(entitlements)
      .set({ product: "yearly", expiresAt: inMinutes(-1) })
      .where(eq(entitlements.memberId, author.id));

    const asVisitor = { id: author.id, tier: "visitor" };
    expect(await author.getSpace(space)).toMatchObject({ organiser: asVisitor, joined: true });
    expect(await author.getProposal({ id })).toMatchObject({
      author: asVisitor,
      state: "open",
      myVote: 1,
      tally: [0, 1, 0],
    });
    for (const attempt of [
      () => author.createSpace({ name: "One more" }),
      () => author.createProposal(draft),
      () => author.voteOnProposal({ id, optionIndex: 0 }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ code: "citizen_required" });
    }
  });
});
