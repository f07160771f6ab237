import { quotas } from "@isego/contract";
import { countSignInCall } from "@isego/services/auth";
import { devSite } from "@isego/dev/server/dev-site";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createApp } from "../src";
import { networkOf } from "../src/http/limit-sign-ins";
import { listen } from "../src/http/listen";
import { newEmail, password, signInSteps, wrongCode } from "./sign-in-support";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const { api, askForCode, newAccount } = signInSteps(server);

/** How a number of simultaneous calls ended, by limit or refusal. */
async function outcomes(count: number, call: (index: number) => Promise<unknown>) {
  const tally: Record<string, number> = {};
  await times(count, async (index) => {
    const outcome = await call(index).then(
      () => "done",
      (refusal) => refusal.details.limit ?? refusal.code,
    );
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  });
  return tally;
}

const guess = (challenge) => api.verifyCode({ ...challenge, code: wrongCode });

describe.each([
  ["with an account", async () => (await newAccount()).email],
  ["without an account", async () => newEmail()],
])("an address %s", (_, makeAddress) => {
  it("is mailed 5 codes an hour", async () => {
    const email = await makeAddress();
    await server.advance({ hours: 1 });
    expect(await outcomes(8, () => askForCode(email))).toEqual({ done: 5, codesMailed: 3 });
    await server.advance({ hours: 1 });
    await askForCode(email);
  });

  it("takes 10 wrong passwords", async () => {
    const email = await makeAddress();
    expect(await outcomes(14, () => api.signIn({ email, password: "wrong" }))).toEqual({
      invalid_credentials: 10,
      wrongPasswords: 4,
    });
  });

  it("takes 10 wrong codes", async () => {
    const email = await makeAddress();
    const challenges = await times(3, () => askForCode(email));
    expect(await outcomes(12, (index) => guess(challenges[index % 3]))).toEqual({
      invalid_code: 10,
      wrongCodes: 2,
    });
  });
});

it("lets a code survive four wrong tries, but not five", async () => {
  const { email } = await newAccount();
  const first = await askForCode(email);
  await outcomes(4, () => guess(first));
  await api.verifyCode(first);

  const second = await askForCode(email);
  await outcomes(5, () => guess(second));
  await expect(api.verifyCode(second)).rejects.toMatchObject({ code: "invalid_code" });
});

it("keeps codes open while passwords are shut for 15 minutes", async () => {
  const { email } = await newAccount();
  await outcomes(10, () => api.signIn({ email, password: "wrong" }));
  await expect(api.signIn({ email, password })).rejects.toMatchObject({
    details: { limit: "wrongPasswords", retryAt: expect.any(String) },
  });
  await api.verifyCode(await askForCode(email));

  await server.advance({ minutes: 15 });
  expect(await outcomes(12, () => api.signIn({ email, password }))).toEqual({ done: 12 });
});

it("keeps the password open while codes are shut for 24 hours", async () => {
  const { email } = await newAccount();
  const untouched = await askForCode(email);
  const guessed = await times(2, () => askForCode(email));
  await outcomes(10, (index) => guess(guessed[index % 2]));
  expect(await outcomes(1, () => api.verifyCode(untouched))).toEqual({ wrongCodes: 1 });
  await api.signIn({ email, password });

  await server.advance({ hours: 24 });
  await api.verifyCode(await askForCode(email));
});

it("charges nothing for a mail that could not be sent", async () => {
  const email = newEmail();
  vi.spyOn(server.services.log, "error").mockReturnValue();
  vi.spyOn(server.services.mailer, "send").mockRejectedValue(new Error("The server is away"));
  expect(await outcomes(5, () => askForCode(email))).toEqual({ unavailable: 5 });
  vi.restoreAllMocks();
  expect(await outcomes(5, () => askForCode(email))).toEqual({ done: 5 });
});

describe("a network", () => {
  it.each([
    ["192.0.2.7", "::ffff:192.0.2.7", true],
    ["192.0.2.7", "192.0.2.7:51234", true],
    ["192.0.2.7", "192.0.2.8", false],
    ["2001:db8:0:1::5", "[2001:DB8:0:1:ffff::9]:443", true],
    ["2001:db8:0:1::5", "2001:db8:0:2::5", false],
  ])("holds both %s and %s: %s", (one, other, same) => {
    expect(networkOf({ ip: one }) === networkOf({ ip: other })).toBe(same);
  });

  it("makes 1,000 sign-in calls, as far as the trusted proxies name it", async () => {
    const app = createApp(server.services, { ...devSite(server.url), trustedProxies: 1 });
    const proxied = await listen(app, "127.0.0.1", 0);
    onTestFinished(() => proxied.drain());
    const signInFrom = async (forwardedFor: string, url = `http://127.0.0.1:${proxied.port}`) => {
      const headers = { "X-Forwarded-For": forwardedFor };
      return (await fetch(`${url}/auth/signin`, { method: "POST", headers })).status;
    };

    for (let calls = 1; calls < quotas.signInCalls.max; calls += 1) {
      await countSignInCall(server.services, "192.0.2.7");
    }
    expect(await signInFrom("192.0.2.7")).toBe(400);
    expect(await signInFrom("192.0.2.7")).toBe(429);
    expect(await signInFrom("192.0.2.99, 192.0.2.7")).toBe(429);
    expect(await signInFrom("192.0.2.8")).toBe(400);
    expect(await signInFrom("192.0.2.7", server.url)).toBe(400);

    await server.advance({ minutes: 15 });
    expect(await signInFrom("192.0.2.7")).toBe(400);
  });
});
