import { randomUUID } from "node:crypto";
import { newId, spaceMemberships, spaces } from "@isego/database";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";

const server = await serverForFile();
const freshName = () => ({ name: `Space ${randomUUID()}` });

describe("creating a Space", () => {
  it("makes its creator the organiser and first member", async () => {
    const mara = await server.citizen("Mara Lind");
    const space = await mara.createSpace({ name: " Night  buses ", description: "Late\r\nlines" });
    expect(space).toMatchObject({
      name: "Night buses",
      description: "Late\nlines",
      organiser: { id: mara.id, displayName: "Mara Lind", tier: "citizen" },
      memberCount: 1,
      joined: true,
    });
    const reader = await server.visitor();
    expect(await reader.getSpace(space)).toEqual({ ...space, joined: false });
  });

  it("refuses a Visitor, and a suspended Citizen", async () => {
    const [visitor, suspended] = await Promise.all([server.visitor(), server.citizen()]);
    await server.suspend(suspended);
    await expect(visitor.createSpace(freshName())).rejects.toMatchObject({
      code: "citizen_required",
    });
    await expect(suspended.createSpace(freshName())).rejects.toMatchObject({ code: "suspended" });
  });

  it.each([
    ["City Budget", "  city   BUDGET "],
    ["Große Straße", "GROSSE STRASSE"],
    ["Café société", "CAFE\u0301 SOCIE\u0301TE\u0301"],
    ["Οδός", "ΟΔΌΣ"],
    ["Harbour walk", "Har\u200Bbour \u200B walk"],
  ])("counts %s and %s as one name", async (name, lookalike) => {
    const mara = await server.citizen();
    await mara.createSpace({ name });
    await expect(mara.createSpace({ name: lookalike })).rejects.toMatchObject({
      code: "name_taken",
    });
  });

  it("takes a name of 60 characters, however many bytes they need", async () => {
    const mara = await server.citizen();
    const marks = (seed: number) =>
      Array.from({ length: 30 }, (_, n) =>
        String.fromCodePoint(0x1dc0 + ((seed * n * n + n + seed) % 57)),
      );
    const name = Array.from(
      { length: 60 },
      (_, n) => String.fromCodePoint(0x4e00 + n * 97) + marks(n).join(""),
    ).join("");
    expect(await mara.createSpace({ name })).toMatchObject({ name: name.normalize("NFC") });
  });

  it("gives a name that several ask for at once to one of them", async () => {
    const founders = await times(4, () => server.citizen());
    const wanted = freshName();
    const outcomes = await Promise.all(
      founders.map((founder) =>
        founder.createSpace(wanted).then(
          () => "made",
          (refusal) => refusal.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(["made", "name_taken", "name_taken", "name_taken"]);
  });

  it("allows 5 a day, and counts neither a repeat nor a refusal", async () => {
    const mara = await server.citizen();
    const first = { ...freshName(), idempotencyKey: "first" };
    expect(new Set(idsOf(await times(4, () => mara.createSpace(first)))).size).toBe(1);
    await expect(mara.createSpace({ name: first.name })).rejects.toMatchObject({
      code: "name_taken",
    });

    await times(4, () => mara.createSpace(freshName()));
    await expect(mara.createSpace(freshName())).rejects.toMatchObject({
      code: "rate_limited",
      details: { limit: "spaces" },
    });
    expect(await mara.createSpace(first)).toMatchObject({ name: first.name, memberCount: 1 });
  });
});

describe("editing a Space", () => {
  it("is for its organiser alone", async () => {
    const [mara, teo] = await times(2, () => server.citizen());
    const { id } = await mara.createSpace(freshName());
    await teo.joinSpace({ id });
    await mara.editSpace({ id, description: "Ours" });
    await expect(teo.editSpace({ id, description: "Mine" })).rejects.toMatchObject({
      code: "forbidden",
    });
    expect(await teo.getSpace({ id })).toMatchObject({ description: "Ours" });
  });
});

describe("membership", () => {
  it("is open to Visitors, and counts each once however often they ask", async () => {
    const [mara, noor] = await Promise.all([server.citizen(), server.visitor()]);
    const { id } = await mara.createSpace(freshName());

    await times(4, () => noor.joinSpace({ id }));
    expect(await noor.getSpace({ id })).toMatchObject({ memberCount: 2, joined: true });
    expect(idsOf((await noor.listSpaceMembers({ id })).items)).toEqual([noor.id, mara.id]);

    await times(4, () => noor.leaveSpace({ id }));
    expect(await noor.getSpace({ id })).toMatchObject({ memberCount: 1, joined: false });
    expect((await noor.listMySpaces()).items).toEqual([]);
  });

  it("lists all Spaces by creation, and one's own by joining", async () => {
    const [mara, noor] = await Promise.all([server.citizen(), server.visitor()]);
    const made = [];
    for (let n = 0; n < 4; n += 1) made.unshift(await mara.createSpace(freshName()));
    for (const space of made) await noor.joinSpace(space);
    await noor.leaveSpace(made[3]);

    const all = await readAll((cursor) => noor.listSpaces({ limit: 3, cursor }));
    expect(idsOf(all).slice(0, 4)).toEqual(idsOf(made));
    const own = await readAll((cursor) => noor.listMySpaces({ limit: 2, cursor }));
    expect(idsOf(own)).toEqual(idsOf(made.slice(0, 3)).reverse());
  });

  it("stops at 500 Spaces joined", async () => {
    const [mara, noor] = await Promise.all([server.citizen(), server.visitor()]);
    const createdAt = new Date(0);
    const ids = Array.from({ length: 499 }, newId);
    const { db } = server.services;
    await db
      .insert(spaces)
      .values(ids.map((id) => ({ id, name: id, nameKey: id, description: "", createdAt })));
    await db
      .insert(spaceMemberships)
      .values(ids.map((spaceId) => ({ spaceId, memberId: noor.id, createdAt })));

    await noor.joinSpace(await mara.createSpace(freshName()));
    const oneTooMany = await mara.createSpace(freshName());
    await expect(noor.joinSpace(oneTooMany)).rejects.toMatchObject({
      details: { limit: "spacesJoined" },
    });
    expect(await noor.getSpace(oneTooMany)).toMatchObject({ memberCount: 1, joined: false });
  });

  it("says so when there is no such Space", async () => {
    const noor = await server.visitor();
    for (const call of [noor.getSpace, noor.joinSpace, noor.listSpaceMembers, noor.listProposals]) {
      await expect(call({ id: randomUUID() })).rejects.toMatchObject({ code: "not_found" });
    }
  });
});
