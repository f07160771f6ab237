import { locales } from "@isego/contract";
import { accounts, sessions, signInCodes } from "@isego/database";
import { codeIn } from "@isego/dev/stand-ins/mailbox";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { newEmail, password, signInSteps } from "./sign-in-support";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const { db } = server.services;
const { api, lastMail, lastCode, startSignUp, askForCode, newAccount } = signInSteps(server);

const refused = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

describe("signing up", () => {
  it("makes the account only once the code is confirmed", async () => {
    const email = newEmail();
    const challenge = await startSignUp(email);
    await refused(api.signIn({ email, password }), "invalid_credentials");

    await api.verifyCode(challenge);
    const { token } = await api.signIn({ email, password });
    expect(await server.client(token).getMe()).toMatchObject({ email, oathRequired: true });
  });

  it("takes the password that was given for the very code that is confirmed", async () => {
    const email = newEmail();
    const own = await startSignUp(email);
    const strangers = await startSignUp(email, "a stranger's choice");
    await api.verifyCode(own);

    await api.signIn({ email, password });
    await refused(api.signIn({ email, password: "a stranger's choice" }), "invalid_credentials");
    await refused(api.verifyCode(strangers), "invalid_code");
  });

  it("is a reset for a known address, and its mail says so", async () => {
    const before = await newAccount();
    const { id } = await before.getMe();
    const after = await newAccount(before.email, "another password");

    expect(lastMail(before.email).text).toContain("resets your password");
    expect(await after.getMe()).toMatchObject({ id });
    await refused(before.getMe(), "unauthenticated");
    await refused(api.signIn({ email: before.email, password }), "invalid_credentials");
  });

  it("writes in the language chosen, and later in the member's own", async () => {
    const email = newEmail();
    let challenge;
    for (const locale of locales) challenge = await api.signUp({ email, password, locale });
    expect(new Set(server.services.mailer.read(email).map((mail) => mail.subject)).size).toBe(4);

    const { token } = await api.verifyCode({ ...challenge, code: lastCode(email) });
    expect(await server.client(token).getMe()).toMatchObject({ locale: "de" });
    await server.client(token).updateMe({ locale: "fr" });
    await askForCode(email);
    expect(lastMail(email).subject).toBe("Votre code Isego");
  });

  it("stores no password, code, challenge or token as it was given", async () => {
    const { email, token } = await newAccount();
    const { challengeId, code } = await askForCode(email);
    const stored = JSON.stringify([
      await db.select().from(accounts).where(eq(accounts.email, email)),
      await db.select().from(signInCodes).where(eq(signInCodes.email, email)),
      await db.select().from(sessions),
    ]);

    expect(stored).toContain("$argon2id$");
    for (const secret of [password, `"${code}"`, challengeId, token]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe("a mailed code", () => {
  it("signs in and leaves other sessions alone", async () => {
    const member = await newAccount();
    const { token } = await api.verifyCode(await askForCode(member.email));
    expect(await server.client(token).getMe()).toEqual(await member.getMe());
  });

  it("can set a new password, which ends all other sessions", async () => {
    const member = await newAccount();
    await api.verifyCode({ ...(await askForCode(member.email)), newPassword: "a fresh password" });

    await refused(member.getMe(), "unauthenticated");
    await api.signIn({ email: member.email, password: "a fresh password" });
  });

  it("works once, however many try it together", async () => {
    const challenge = await startSignUp(newEmail());
    const sessionsOpened = await times(6, () => api.verifyCode(challenge).catch(() => null));
    expect(sessionsOpened.filter(Boolean)).toHaveLength(1);
  });

  it("lasts ten minutes, and is then cleared away", async () => {
    const [early, late] = await times(2, () => startSignUp(newEmail()));
    await server.services.clock.advance(9);
    await api.verifyCode(early);
    await server.services.clock.advance(1);
    await refused(api.verifyCode(late), "invalid_code");

    await server.jobs.runDue();
    expect(await db.$count(signInCodes)).toBe(0);
  });

  it("is not sent to an unknown address, and only the mail says so", async () => {
    const email = newEmail();
    expect(await api.requestCode({ email })).toEqual({ challengeId: expect.any(String) });
    expect(lastMail(email).text).toContain("has no Isego account");
    expect(codeIn(lastMail(email).text)).toBe("");
  });
});

describe("input as people type it", () => {
  it.each([
    ["pat@example.org", " Pat@Example.org "],
    ["o'brien+town@mail.example.org", "O’Brien+town@mail.example.org"],
    ["josé@example.org", "jose\u0301@example.org"],
    ["kai@bücher.example", "kai@xn--bcher-kva.example"],
    ["yuki@example.org", "ｙｕｋｉ＠ｅｘａｍｐｌｅ．ｏｒｇ"],
    ["r&d@example.org", "\u202Ar&d@example.org\u202C"],
  ])("knows %s when it is written %j", async (email, typed) => {
    await newAccount(email);
    const { token } = await api.signIn({ email: typed, password });
    expect(await server.client(token).getMe()).toMatchObject({ email });
  });

  it.each([
    "pat",
    "pat@example",
    "a@example.org,b@example.org",
    "a@example.org\r\nBcc: b",
    "a\0@example.org",
  ])("refuses the address %j", async (email) => {
    await expect(api.requestCode({ email })).rejects.toMatchObject({
      details: { fields: { email: "invalid" } },
    });
  });

  it.each([
    ["spaces", (code) => ` ${code.slice(0, 3)}\u00A0${code.slice(3)}\n`],
    ["full-width digits", (code) => code.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])],
    ["Arabic digits", (code) => code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit])],
  ])("reads a code with %s", async (_, rewrite) => {
    const { challengeId, code } = await startSignUp(newEmail());
    expect(await api.verifyCode({ challengeId, code: rewrite(code) })).toHaveProperty("token");
  });

  it("takes a password's accents in either form, but not other spaces or case", async () => {
    const { email } = await newAccount(newEmail(), "crème brûlée");
    await api.signIn({ email, password: "crème brûlée".normalize("NFD") });
    await refused(api.signIn({ email, password: "crème brûlée " }), "invalid_credentials");
    await refused(api.signIn({ email, password: "Crème brûlée" }), "invalid_credentials");
  });

  it("counts a password's characters as people see them", async () => {
    await newAccount(newEmail(), "👩🏽‍⚖️".repeat(200));
    for (const [chosen, reason] of [
      ["🔑".repeat(9), "too_short"],
      ["a".repeat(201), "too_long"],
    ]) {
      await expect(startSignUp(newEmail(), chosen)).rejects.toMatchObject({
        details: { fields: { password: reason } },
      });
    }
  });
});

describe("a session", () => {
  it("ends at sign-out, alone", async () => {
    const member = await newAccount();
    const other = server.client((await api.signIn({ email: member.email, password })).token);
    await member.signOut();
    await refused(member.getMe(), "unauthenticated");
    await other.getMe();
  });

  it("ends after 90 days without use", async () => {
    const [used, unused] = await times(2, () => newAccount());
    await server.advance({ days: 89 });
    await used.getMe();
    await server.advance({ days: 1 });
    await used.getMe();
    await refused(unused.getMe(), "unauthenticated");
  });
});
