import { members, quotaUses } from "@isego/database";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { idsOf, readAll, serverForFile, times } from "./support";

const server = await serverForFile();
const pair = () => Promise.all([server.visitor("Mara Lind"), server.citizen("Teo Brandt")]);

describe("profiles", () => {
  it("shows name, bio and tier, and follows an edit", async () => {
    const [mara, teo] = await pair();
    await teo.updateMe({ displayName: " Teo  B. ", bio: "Reads\r\nbudgets" });
    expect(await mara.getProfile({ id: teo.id })).toMatchObject({
      displayName: "Teo B.",
      bio: "Reads\nbudgets",
      tier: "citizen",
    });
  });

  it("keeps someone who never swore invisible", async () => {
    const [mara] = await pair();
    const { id } = await server.unsworn();
    for (const call of [mara.getProfile, mara.listFollowers, mara.follow, mara.block]) {
      await expect(call({ id })).rejects.toMatchObject({ code: "not_found" });
    }
  });
});

describe("following", () => {
  it("counts once, however often and however much at once it is asked", async () => {
    const [mara, teo] = await pair();
    await times(8, (n) => (n % 2 ? mara.follow({ id: teo.id }) : teo.follow({ id: mara.id })));
    expect(await mara.getProfile({ id: teo.id })).toMatchObject({
      followerCount: 1,
      followingCount: 1,
      following: true,
      followsYou: true,
    });
  });

  it("refuses oneself, in any letter case", async () => {
    const [mara] = await pair();
    await expect(mara.follow({ id: mara.id.toUpperCase() })).rejects.toMatchObject({
      code: "forbidden",
    });
  });

  it("pages followers, the latest first", async () => {
    const [mara] = await pair();
    const fans = await times(7, () => server.visitor());
    for (const fan of fans) await fan.follow({ id: mara.id });
    const listed = await readAll((cursor) => mara.listFollowers({ id: mara.id, limit: 3, cursor }));
    expect(idsOf(listed)).toEqual(idsOf(fans).reverse());
    expect(listed[0]).toMatchObject({ followsYou: true, following: false });
    expect(idsOf((await mara.listFollowing({ id: fans[0].id })).items)).toEqual([mara.id]);
  });

  it("allows 400 new follows a day, and unfollowing refunds none", async () => {
    const [mara, teo] = await pair();
    const expiresAt = server.inHours(1);
    await server.services.db
      .insert(quotaUses)
      .values(Array(399).fill({ subject: mara.id, quota: "follows", expiresAt }));
    await mara.follow({ id: teo.id });
    await mara.follow({ id: teo.id });
    await mara.unfollow({ id: teo.id });
    await expect(mara.follow({ id: teo.id })).rejects.toMatchObject({
      code: "rate_limited",
      details: { limit: "follows", retryAt: expiresAt.toISOString() },
    });

    await server.advance({ hours: 1 });
    await mara.follow({ id: teo.id });
    expect(await teo.getProfile({ id: teo.id })).toMatchObject({ followerCount: 1 });
  });

  it("stops at 5,000 members followed", async () => {
    const [mara, teo] = await pair();
    await server.services.db
      .update(members)
      .set({ followingCount: 5000 })
      .where(eq(members.id, mara.id));
    await expect(mara.follow({ id: teo.id })).rejects.toMatchObject({
      details: { limit: "following" },
    });
  });
});

describe("muting and blocking", () => {
  it("ends follows both ways on a block, and bars new ones until it is lifted", async () => {
    const [mara, teo] = await pair();
    await mara.follow({ id: teo.id });
    await teo.follow({ id: mara.id });
    await mara.block({ id: teo.id });
    expect((await mara.listBlocked()).items).toMatchObject([
      { id: teo.id, blocked: true, followerCount: 0, followingCount: 0 },
    ]);
    await expect(mara.follow({ id: teo.id })).rejects.toMatchObject({ code: "blocked" });
    await expect(teo.follow({ id: mara.id })).rejects.toMatchObject({ code: "blocked" });

    await mara.unblock({ id: teo.id });
    await teo.follow({ id: mara.id });
    expect((await mara.listBlocked()).items).toEqual([]);
  });

  it("never counts below zero when two unfollows meet a block", async () => {
    const [mara, teo] = await pair();
    await teo.follow({ id: mara.id });
    await Promise.all([
      teo.unfollow({ id: mara.id }),
      mara.block({ id: teo.id }),
      teo.unfollow({ id: mara.id }),
    ]);
    expect(await mara.getProfile({ id: mara.id })).toMatchObject({ followerCount: 0 });
  });

  it("doesn't let a muted member tell", async () => {
    const [mara, teo] = await pair();
    const before = await teo.getProfile({ id: mara.id });
    await mara.mute({ id: teo.id });
    expect(await teo.getProfile({ id: mara.id })).toEqual(before);
    expect((await mara.listMuted()).items).toMatchObject([
      { id: teo.id, muted: true, blocked: false },
    ]);
    await mara.unmute({ id: teo.id });
    expect((await mara.listMuted()).items).toEqual([]);
  });
});
