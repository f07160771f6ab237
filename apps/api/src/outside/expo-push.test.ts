import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express, { type RequestHandler } from "express";
import { afterAll, beforeEach, expect, it, vi } from "vitest";

const answer = vi.fn<RequestHandler>();
const server = express().use(express.json(), answer).listen(0, "127.0.0.1");
// With a timeout, a request on a reused connection can race it and fail with ECONNRESET.
server.keepAliveTimeout = 0;
await once(server, "listening");
afterAll(() => server.close().closeAllConnections());
beforeEach(() => void vi.resetAllMocks());

// The SDK reads its address as it loads.
vi.stubEnv("EXPO_BASE_URL", `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
const { createExpoPushSender } = await import("./expo-push");

const log = { info: vi.fn(), error: vi.fn() };
const sender = createExpoPushSender({ log });

const messageTo = (name: string) =>
  ({
    to: `ExponentPushToken[${name}]`,
    title: "Isego",
    body: "Jemand hat dich erwähnt.",
    data: { notificationId: name },
    channelId: "default",
    priority: "high",
    sound: "default",
  }) as const;

const accept = ({ to }: { to: string }) => ({ status: "ok", id: `ticket ${to}` });
const refuse = (error: string) => ({
  status: "error",
  message: "ExponentPushToken[a] failed",
  details: { error },
});

it("posts the messages, with the access token if there is one", async () => {
  answer.mockImplementation(({ body }, response) => response.json({ data: body.map(accept) }));
  await createExpoPushSender({ log, accessToken: "secret" }).send([messageTo("a")]);
  expect(await sender.send([messageTo("a")])).toEqual([
    { ticketId: "ticket ExponentPushToken[a]" },
  ]);

  const [[secured], [plain]] = answer.mock.calls;
  expect([secured.path, secured.body]).toEqual(["/--/api/v2/push/send", [messageTo("a")]]);
  expect(secured.get("Authorization")).toBe("Bearer secret");
  expect(plain.get("Authorization")).toBeUndefined();
});

it("sorts refused tickets, and logs the reason without the token", async () => {
  const data = ["DeviceNotRegistered", "MessageRateExceeded", "InvalidCredentials"].map(refuse);
  answer.mockImplementation((_, response) => response.json({ data }));
  expect(await sender.send(["a", "b", "c"].map(messageTo))).toEqual([
    { failure: "dead_token" },
    { failure: "retry" },
    { failure: "rejected" },
  ]);
  expect(log.info).toHaveBeenLastCalledWith("push not delivered", { reason: "InvalidCredentials" });
});

it("sends the rest of a batch that holds another app's token", async () => {
  const messages = Array.from({ length: 100 }, (_, n) => messageTo(String(n)));
  const foreign = messages[37].to;
  answer.mockImplementation(({ body }, response) => {
    if (body.every(({ to }) => to !== foreign)) return response.json({ data: body.map(accept) });
    if (body.length === 1) return response.status(403).json({ errors: [{ code: "UNAUTHORIZED" }] });
    return response.status(400).json({ errors: [{ code: "PUSH_TOO_MANY_EXPERIENCE_IDS" }] });
  });
  expect(await sender.send(messages)).toEqual(
    messages.map(({ to }) =>
      to === foreign ? { failure: "retry" } : { ticketId: `ticket ${to}` },
    ),
  );
});

it("reads the receipts that are ready", async () => {
  const data = { a: { status: "ok" }, b: refuse("DeviceNotRegistered") };
  answer.mockImplementation((_, response) => response.json({ data }));
  const receipts = await sender.readReceipts(["a", "b", "c"]);
  expect(Object.fromEntries(receipts)).toEqual({ a: "delivered", b: "dead_token" });
  expect(answer.mock.calls[0][0].body).toEqual({ ids: ["a", "b", "c"] });
});

it("rejects when the service fails", async () => {
  answer.mockImplementation((_, response) => response.sendStatus(502));
  await expect(sender.send([messageTo("a")])).rejects.toMatchObject({ statusCode: 502 });
  await expect(sender.readReceipts(["a"])).rejects.toMatchObject({ statusCode: 502 });
});

it("gives up on a service that stalls, before or within its answer", async () => {
  const impatient = createExpoPushSender({ log, timeoutMs: 100 });
  const timedOut = { cause: { code: expect.stringMatching(/TIMEOUT$/) } };
  await expect(impatient.send([messageTo("a")])).rejects.toMatchObject(timedOut);
  answer.mockImplementation((_, response) => response.write("{"));
  await expect(impatient.readReceipts(["a"])).rejects.toMatchObject(timedOut);
});
