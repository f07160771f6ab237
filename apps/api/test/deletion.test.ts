import { deletionRequests } from "@isego/database";
import { completeDeletions } from "@isego/services/deletion";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const DAY_MINUTES = 24 * 60;

describe("a deletion request", () => {
  it("Acceptance check 12: Deletion", async () => {
    const ida = await server.visitor();
    const request = await ida.requestDeletion();
    expect(Date.parse(request.completesAt) - Date.parse(request.requestedAt)).toBe(30 * 86_400_000);
    expect(await ida.getMe()).toMatchObject({ status: "deletion_pending", deletion: request });

    await server.advance({ days: 29, hours: 23 });
    expect(await ida.cancelDeletion()).toEqual({ ...request, state: "cancelled" });

    await server.advance({ days: 2 });
    expect(await ida.getMe()).toMatchObject({ status: "active", deletion: null });
  });

  it("leaves the account working meanwhile", async () => {
    const [ida, teo] = await times(2, () => server.visitor());
    await ida.requestDeletion();
    const post = await ida.createPost({ text: "Still here" });
    expect(await teo.getPost(post)).toMatchObject({ author: { id: ida.id } });
  });

  it("keeps its date when repeated, and its choice about text unless that is changed", async () => {
    const ida = await server.visitor();
    const request = await ida.requestDeletion({ eraseContent: true });
    await server.advance({ days: 1 });
    expect(await times(3, () => ida.requestDeletion())).toEqual([request, request, request]);
    expect(await ida.requestDeletion({ eraseContent: false })).toEqual({
      ...request,
      eraseContent: false,
    });
  });

  it("can be cancelled twice, and starts its 30 days afresh when made again", async () => {
    const ida = await server.visitor();
    await expect(ida.cancelDeletion()).rejects.toMatchObject({ code: "not_found" });
    await ida.requestDeletion({ eraseContent: true });
    expect(await ida.cancelDeletion()).toEqual(await ida.cancelDeletion());

    await server.advance({ days: 20 });
    await ida.requestDeletion();
    await server.advance({ days: 20 });
    expect((await ida.getMe()).deletion).toMatchObject({ state: "pending", eraseContent: false });
  });

  it("lifts no suspension when cancelled", async () => {
    const ida = await server.visitor();
    await server.suspend(ida);
    await ida.requestDeletion();
    await ida.cancelDeletion();
    expect((await ida.getMe()).status).toBe("suspended");
  });

  it("can't be cancelled once its time has come, even if no job has run", async () => {
    const ida = await server.unsworn();
    await ida.requestDeletion();
    await server.services.clock.advance(30 * DAY_MINUTES);
    await expect(ida.cancelDeletion()).rejects.toMatchObject({ code: "closed" });
    await server.advance({});
    await expect(ida.getMe()).rejects.toMatchObject({ code: "unauthenticated" });
  });

  it("is completed once for each of several friends, by jobs that run side by side", async () => {
    const { db, clock } = server.services;
    const done = () => db.$count(deletionRequests, eq(deletionRequests.state, "done"));
    const doneBefore = await done();
    const everyone = await times(5, () => server.visitor());
    const [stays, ...leavers] = everyone;
    for (const one of everyone) {
      for (const other of everyone) if (one !== other) await one.follow(other);
    }
    for (const leaver of leavers) await leaver.requestDeletion();

    await clock.advance(30 * DAY_MINUTES);
    await times(3, () => completeDeletions.runDue(server.services));
    expect(await done()).toBe(doneBefore + 4);
    expect(await stays.getProfile(stays)).toMatchObject({ followerCount: 0, followingCount: 0 });
  });
});
