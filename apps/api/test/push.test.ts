import { randomUUID } from "node:crypto";
import { pushChannelId } from "@isego/contract";
import { pushes } from "@isego/database";
import { sendPushes } from "@isego/services/push";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { serverForFile, times } from "./support";
import { startThread } from "./thread-support";

const log = { info: vi.fn(), error: vi.fn() };
const server = await serverForFile(log);
const { db, pushSender } = server.services;
const send = vi.spyOn(pushSender, "send");
const readReceipts = vi.spyOn(pushSender, "readReceipts");

beforeEach(async () => {
  vi.resetAllMocks();
  await db.delete(pushes);
});

const newToken = () => `ExponentPushToken[${randomUUID()}]`;

/** What has reached a token once that many minutes have passed. */
async function sentTo(token: string, minutes = 0) {
  await server.advance({ minutes });
  return pushSender.read().filter(({ to }) => to === token);
}

/** Mara has a phone, and one push waits for it. */
async function queueReply() {
  const thread = await startThread(server);
  const token = newToken();
  await thread.mara.setPushToken({ token });
  return { ...thread, token, reply: await thread.say(thread.teo, "Only for Mara's eyes") };
}

describe("sending", () => {
  it("sends a generic line and an id, once, and never within the request", async () => {
    const { mara, token } = await queueReply();
    expect(send).not.toHaveBeenCalled();
    const [{ id }] = (await mara.listNotifications()).items;
    expect(await sentTo(token)).toEqual([
      {
        to: token,
        title: "Isego",
        body: "You have a new reply.",
        data: { notificationId: id },
        collapseId: id,
        tag: id,
        channelId: pushChannelId,
        priority: "high",
        sound: "default",
      },
    ]);
    expect(await sentTo(token, 15)).toHaveLength(1);
    expect(await db.$count(pushes)).toBe(0);
    expect(log.error).not.toHaveBeenCalled();
  });

  it.each([
    ["de", "Du hast eine neue Antwort."],
    ["es", "Tienes una respuesta nueva."],
    ["fr", "Vous avez une nouvelle réponse."],
  ])("writes in the member's language: %s", async (locale, body) => {
    const { mara, token } = await queueReply();
    await mara.updateMe({ locale });
    expect(await sentTo(token)).toMatchObject([{ body }]);
  });

  it.each([
    ["the reply is deleted", ({ teo, reply }) => teo.deleteComment(reply)],
    ["its author is blocked", ({ mara, teo }) => mara.block(teo)],
    ["the topic is turned off", ({ mara }) => mara.updatePushSettings({ replies: false })],
    ["the member signs out", ({ mara }) => mara.signOut()],
  ])("drops a queued push when %s", async (_, act) => {
    const queued = await queueReply();
    await act(queued);
    expect(await sentTo(queued.token)).toEqual([]);
    expect(await db.$count(pushes)).toBe(0);
  });

  it("turns topics off and on one by one, and still lists their notifications", async () => {
    const { mara, teo, token, say } = await queueReply();
    await mara.updatePushSettings({ replies: false, follows: false });
    const settings = await mara.updatePushSettings({ follows: true });
    expect(settings).toMatchObject({ replies: false, follows: true, summons: true });
    expect(await mara.getPushSettings()).toEqual(settings);

    await say(teo, "Again");
    await teo.follow(mara);
    expect(await sentTo(token)).toMatchObject([{ body: "Someone new follows you." }]);
    expect(await mara.getBadges()).toMatchObject({ notifications: 3 });
  });

  it("sends each push once, in batches of up to 100, when processes run side by side", async () => {
    const { teo, token, say } = await queueReply();
    for (let n = 1; n < 120; n += 1) await say(teo, "More");
    await times(3, () => sendPushes.runDue(server.services));
    const ids = (await sentTo(token)).map(({ data }) => data.notificationId);
    expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
    expect(Math.max(...send.mock.calls.map(([batch]) => batch.length))).toBeLessThanOrEqual(100);
  });
});

describe("tokens", () => {
  it("sends only the new member's pushes once a phone changes hands", async () => {
    const { teo, ana, token, say } = await queueReply();
    await ana.setPushToken({ token });
    await say(teo, "Also for Mara");
    await teo.follow(ana);
    expect(await sentTo(token)).toMatchObject([{ body: "Someone new follows you." }]);
  });

  it("keeps queued pushes when a token is registered again, and one token for a session", async () => {
    const { mara, teo, token, say } = await queueReply();
    await times(3, () => mara.setPushToken({ token }));
    expect(await sentTo(token)).toHaveLength(1);

    const next = newToken();
    await mara.setPushToken({ token: next });
    await say(teo, "Again");
    expect(await sentTo(next)).toHaveLength(1);
    expect(await sentTo(token)).toHaveLength(1);
  });

  it("forgets a token that a ticket calls dead", async () => {
    const { teo, token, say } = await queueReply();
    send.mockResolvedValueOnce([{ failure: "dead_token" }]);
    await server.advance({});
    await say(teo, "Again");
    expect(await sentTo(token, 60)).toEqual([]);
  });

  it("forgets a token that a receipt calls dead, however late that comes", async () => {
    const { teo, token, say } = await queueReply();
    readReceipts
      .mockResolvedValueOnce(new Map())
      .mockRejectedValueOnce(new Error("Away"))
      .mockImplementationOnce(async ([id]) => new Map([[id, "dead_token"]]));
    for (const minutes of [0, 5]) await server.advance({ minutes });
    expect(readReceipts).not.toHaveBeenCalled();
    for (const minutes of [10, 15, 15]) await server.advance({ minutes });
    await say(teo, "Again");
    expect(await sentTo(token)).toHaveLength(1);
  });
});

describe("when the push service fails", () => {
  it("waits longer after each failure, and then delivers", async () => {
    const { token } = await queueReply();
    send.mockRejectedValue(new Error("Away"));
    for (const minutes of [0, 1, 2]) await server.advance({ minutes });
    expect(send).toHaveBeenCalledTimes(3);
    send.mockReset();
    expect(await sentTo(token, 3)).toEqual([]);
    expect(await sentTo(token, 1)).toHaveLength(1);
  });

  it("gives a push up in the end", async () => {
    await queueReply();
    send.mockResolvedValue([{ failure: "retry" }]);
    for (let day = 0; day < 14; day += 1) await server.advance({ days: 1 });
    expect(send).toHaveBeenCalledTimes(11);
    expect(await db.$count(pushes)).toBe(0);
  });

  it("sends again where a receipt asks for it", async () => {
    const { token } = await queueReply();
    readReceipts.mockImplementationOnce(async ([id]) => new Map([[id, "retry"]]));
    for (const minutes of [0, 15]) await server.advance({ minutes });
    expect(await sentTo(token, 2)).toHaveLength(2);
  });

  it("takes over from a stalled process once its lease ends", async () => {
    const { token } = await queueReply();
    await new Promise<void>((stalled) => {
      send.mockImplementationOnce(() => {
        stalled();
        return new Promise(() => undefined);
      });
      void sendPushes.runDue(server.services);
    });
    expect(await sentTo(token)).toEqual([]);
    expect(await sentTo(token, 2)).toHaveLength(1);
  });
});
