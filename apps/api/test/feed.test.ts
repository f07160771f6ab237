import { members, posts } from "@isego/database";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";
import { textsOf } from "./thread-support";

const server = await serverForFile();
const { db, clock } = server.services;
const citizens = (count: number) => times(count, () => server.citizen());

/** More posts than a day's limit allows, all with one timestamp. */
async function backlog(authorId: string, count: number, minutesAgo: number) {
  const createdAt = new Date(clock.now().getTime() - minutesAgo * 60_000);
  const rows = Array.from({ length: count }, () => ({ authorId, createdAt, text: "Earlier" }));
  return idsOf(await db.insert(posts).values(rows).returning()).reverse();
}

describe("the Feed", () => {
  it("holds own, followed and joined Spaces' posts, each once, newest first", async () => {
    const [mara, teo, ines] = await citizens(3);
    const { id: spaceId } = await ines.createSpace({ name: "Harbour" });
    await teo.joinSpace({ id: spaceId });
    await mara.createPost({ text: "own" });
    await teo.createPost({ text: "followed" });
    await ines.createPost({ text: "stranger" });
    await ines.createPost({ text: "in the Space", spaceId });
    await teo.createPost({ text: "both", spaceId });
    expect(textsOf((await mara.listFeed()).items)).toEqual(["own"]);

    await mara.follow({ id: teo.id });
    await mara.joinSpace({ id: spaceId });
    expect(textsOf((await mara.listFeed()).items)).toEqual([
      "both",
      "in the Space",
      "followed",
      "own",
    ]);
    await mara.unfollow({ id: teo.id });
    expect(textsOf((await mara.listFeed()).items)).toEqual(["both", "in the Space", "own"]);
    await mara.leaveSpace({ id: spaceId });
    expect(textsOf((await mara.listFeed()).items)).toEqual(["own"]);
  });

  it("gives each of 45 posts with one timestamp once, while more arrive", async () => {
    const [mara, teo] = await citizens(2);
    await mara.follow({ id: teo.id });
    const ids = await backlog(teo.id, 45, 1);
    const first = await mara.listFeed();
    await times(3, () => teo.createPost({ text: "New" }));
    const second = await mara.listFeed({ cursor: first.nextCursor });
    expect(idsOf([...first.items, ...second.items])).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  });

  it("starts at a given time, unless there is a cursor", async () => {
    const [mara] = await citizens(1);
    const older = await backlog(mara.id, 3, 5);
    await mara.createPost({ text: "New" });
    const until = (await mara.getPost({ id: older[0] })).createdAt;
    expect(idsOf(await readAll((cursor) => mara.listFeed({ until, cursor, limit: 2 })))).toEqual(
      older,
    );
    expect((await mara.listFeed({ until: "0000-01-01T00:00:00Z" })).items).toEqual([]);
  });

  it("agrees with a plain filter and sort, for light and heavy readers alike", async () => {
    const authors = await citizens(6);
    const spaces = await times(4, (n) => authors[n].createSpace({ name: `Ward ${n}` }));
    const post = fc.record({ author: fc.nat(5), space: fc.nat(7), second: fc.nat(12) });
    const town = fc.record({
      written: fc.array(post, { maxLength: 30, size: "max" }),
      followed: fc.subarray(idsOf(authors)),
      muted: fc.subarray(idsOf(authors), { maxLength: 2 }),
      joined: fc.subarray(idsOf(spaces)),
      limit: fc.integer({ min: 1, max: 6 }),
    });

    const property = fc.asyncProperty(town, async ({ written, followed, muted, joined, limit }) => {
      const reader = await server.visitor();
      for (const id of followed) await reader.follow({ id });
      for (const id of muted) await reader.mute({ id });
      for (const id of joined) await reader.joinSpace({ id });
      for (const { id } of authors) await db.delete(posts).where(eq(posts.authorId, id));
      for (const { author, space, second } of written) {
        await db.insert(posts).values({
          authorId: authors[author].id,
          spaceId: spaces[space]?.id,
          text: "Generated",
          createdAt: new Date(second * 1000),
        });
      }

      const expected = (await db.select().from(posts).orderBy(posts.createdAt, posts.id))
        .filter(({ authorId, spaceId }) => followed.includes(authorId) || joined.includes(spaceId))
        .filter(({ authorId }) => !muted.includes(authorId))
        .reverse();
      for (const followingCount of [followed.length, 5000]) {
        await db.update(members).set({ followingCount }).where(eq(members.id, reader.id));
        const listed = await readAll((cursor) => reader.listFeed({ cursor, limit }));
        expect(idsOf(listed)).toEqual(idsOf(expected));
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe.each(["mute", "block"] as const)("after a %s", (silence) => {
  it("fills the first page with what lies behind 40 of that member's posts", async () => {
    const [mara, teo, ines] = await citizens(3);
    const { id } = await mara.createSpace({ name: `Loud ${silence}` });
    const older = await backlog(ines.id, 35, 0);
    await backlog(teo.id, 40, 0);
    for (const author of [teo, ines]) {
      await mara.follow({ id: author.id });
      await db.update(posts).set({ spaceId: id }).where(eq(posts.authorId, author.id));
    }
    await mara[silence]({ id: teo.id });

    const pages = [mara.listFeed(), mara.listDiscover(), mara.listSpacePosts({ id })];
    for (const page of await Promise.all(pages))
      expect(idsOf(page.items)).toEqual(older.slice(0, 30));
  });

  it("still shows the member's own list and one's saved posts, both ways", async () => {
    const [mara, teo] = await citizens(2);
    await mara.createPost({ text: "Hers" });
    await mara.savePost(await teo.createPost({ text: "His" }));
    await mara[silence]({ id: teo.id });
    expect(textsOf((await mara.listMemberPosts({ id: teo.id })).items)).toEqual(["His"]);
    expect(textsOf((await mara.listSavedPosts()).items)).toEqual(["His"]);
    expect(textsOf((await teo.listMemberPosts({ id: mara.id })).items)).toEqual(["Hers"]);
  });
});

describe("saved posts", () => {
  it("are private, and listed in the order of saving", async () => {
    const [mara, teo] = await citizens(2);
    const [a, b, c] = await times(3, (n) => teo.createPost({ text: `Post ${n}` }));
    for (const { id } of [b, c, a, b]) await mara.savePost({ id });
    const saved = await readAll((cursor) => mara.listSavedPosts({ cursor, limit: 2 }));
    expect(saved).toMatchObject([a, c, b].map(({ id }) => ({ id, saved: true })));
    expect(await teo.getPost({ id: a.id })).toEqual(a);
    expect((await teo.listSavedPosts()).items).toEqual([]);

    await times(2, () => mara.unsavePost({ id: c.id }));
    expect(idsOf((await mara.listSavedPosts()).items)).toEqual([a.id, b.id]);
  });
});

it("refuses the list of an unknown member or Space, and a broken cursor", async () => {
  const [mara] = await citizens(1);
  const { id } = await server.unsworn();
  await expect(mara.listMemberPosts({ id })).rejects.toMatchObject({ code: "not_found" });
  await expect(mara.listSpacePosts({ id })).rejects.toMatchObject({ code: "not_found" });
  await expect(mara.listFeed({ cursor: "nonsense" })).rejects.toMatchObject({
    details: { fields: { cursor: "invalid" } },
  });
});
