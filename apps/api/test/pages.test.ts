import { hostedPages, locales, sharedPostPath } from "@isego/contract";
import { sessions } from "@isego/database";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { newEmail, password, signInSteps, wrongCode } from "./sign-in-support";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const { api, lastMail, lastCode, newAccount } = signInSteps(server);

async function open(path: string, form?: Record<string, string>, headers = {}) {
  const response = await fetch(server.url + path, {
    headers: { Accept: "text/html,*/*;q=0.8", ...headers },
    ...(form && { method: "POST", body: new URLSearchParams(form) }),
  });
  const html = await response.text();
  const attribute = (name: string) => html.match(new RegExp(` ${name}="(.*?)"`))?.[1];
  const inputs = html.matchAll(/<input[^>]*name="(\w+)"[^>]*value="(.*?)"/g);
  const fields = Object.fromEntries([...inputs].map(([, name, value]) => [name, value]));
  return {
    response,
    html,
    fields,
    member: () => server.client(attribute("data-token")).getMe(),
    submit: (typed) => open(attribute("action"), { ...fields, ...typed }),
    resend: () => open(attribute("formaction"), fields),
  };
}

describe("signing in", () => {
  it("signs up in the page's language, with no cookie", async () => {
    const email = newEmail();
    const form = await open(`${hostedPages.signUp}?locale=fr`);
    const codePage = await form.submit({ email, password });
    expect(lastMail(email).subject).toBe("Confirmez votre compte Isego");
    expect(codePage.html).not.toContain(password);

    const done = await codePage.submit({ code: lastCode(email) });
    expect(await done.member()).toMatchObject({ email, locale: "fr" });
    expect(done.response.headers.get("Cache-Control")).toBe("no-store");
    expect(done.response.headers.has("Set-Cookie")).toBe(false);
  });

  it("signs in by password, keeping what was typed after a slip", async () => {
    const { email } = await newAccount();
    const refused = await open(hostedPages.signIn, { email, password: "a slip" });
    expect(refused.html).toContain("The email or the password is wrong.");
    expect(refused.fields).toEqual({ email, password: "a slip" });
    expect(await (await refused.submit({ password })).member()).toMatchObject({ email });
  });

  it("signs in by code, after a wrong one", async () => {
    const { email } = await newAccount();
    const codePage = await open(hostedPages.signInByCode, { email });
    const refused = await codePage.submit({ code: wrongCode });
    expect(refused.html).toContain("That code is wrong");
    const done = await refused.submit({ code: lastCode(email) });
    expect(await done.member()).toMatchObject({ email });
  });

  it("resets a password, and a short one doesn't cost the code", async () => {
    const { email } = await newAccount();
    const codePage = await open(hostedPages.resetPassword, { email });
    const refused = await codePage.submit({ code: lastCode(email), newPassword: "" });
    expect(refused.html).toContain("Use at least 10 characters.");
    await refused.submit({ newPassword: "a longer one" });
    expect(await api.signIn({ email, password: "a longer one" })).toHaveProperty("token");
  });

  it("sends a new code that still carries the sign-up's password", async () => {
    const email = newEmail();
    const resent = await (await open(hostedPages.signUp, { email, password })).resend();
    await resent.submit({ code: lastCode(email) });
    expect(await api.signIn({ email, password })).toHaveProperty("token");
  });

  it("sends a new code after the first expired, asking a newcomer's password again", async () => {
    const { email } = await newAccount();
    const signingIn = await open(hostedPages.signInByCode, { email });
    const signingUp = await open(hostedPages.signUp, { email: "new@example.org", password });
    await server.advance({ minutes: 10 });

    const done = await (await signingIn.resend()).submit({ code: lastCode(email) });
    expect(await done.member()).toMatchObject({ email });
    expect((await signingUp.resend()).fields).toEqual({ email: "new@example.org", password: "" });
  });

  it("says how long a limit lasts", async () => {
    const email = newEmail();
    await times(5, () => api.requestCode({ email }));
    const { html } = await open(hostedPages.signInByCode, { email });
    expect(html).toContain("Too many codes were sent to this address. Try again in 60 minutes.");
  });

  it("keeps typed markup as text", async () => {
    const typed = '"><b>bold</b>';
    for (const path of [hostedPages.signUp, `${hostedPages.signUp}/confirm`]) {
      const { response, html } = await open(path, { email: typed, password: typed, code: typed });
      expect(response.status).toBe(400);
      expect(html).toContain("&quot;&gt;&lt;b&gt;bold");
      expect(html).not.toContain("<b>");
    }
  });

  it("can be framed by the browser preview alone, on the dev server", async () => {
    const { response, html } = await open(hostedPages.signIn);
    expect(html).toContain("/dev/sign-in-bridge.js");
    expect(response.headers.get("Content-Security-Policy").match(/frame-ancestors[^;]*/g)).toEqual([
      "frame-ancestors http://localhost:* http://127.0.0.1:*",
    ]);
  });
});

it.each([true, false])("takes a deletion request without the app (erase: %s)", async (erase) => {
  const member = await newAccount();
  const codePage = await open(hostedPages.deleteAccount, { email: member.email });
  const code = lastCode(member.email);
  await codePage.submit({ code: wrongCode });
  expect(await member.getMe()).toMatchObject({ deletion: null });

  const done = await codePage.submit({ code, ...(erase && { eraseContent: "on" }) });
  const { id, deletion } = await member.getMe();
  expect(deletion).toMatchObject({ state: "pending", eraseContent: erase });
  expect(done.html).toContain("Cancel it in the App Store or on Google Play");
  expect(await server.services.db.$count(sessions, eq(sessions.memberId, id))).toBe(1);
});

it("opens a shared post in the app, and shows none of it", async () => {
  const author = await server.visitor("Mara Lind");
  const post = await author.createPost({ text: "Reopen the old bridge" });
  const { html } = await open(sharedPostPath(post.id));
  expect(html).toContain(`href="isego://post/${post.id}"`);
  expect(html).not.toMatch(/Mara|bridge/);
});

it.each(locales)("shows every page in %s, from this server's own files", async (locale) => {
  for (const path of ["/", ...Object.values(hostedPages)]) {
    const { response, html } = await open(`${path}?locale=${locale}`);
    expect(response.status).toBe(200);
    expect(html).toContain(`<html lang="${locale}">`);
    expect(html).not.toMatch(/undefined|https?:/);
  }
});

it("speaks the browser's language unless the address names one", async () => {
  const { html } = await open(hostedPages.terms, undefined, {
    "Accept-Language": "ja, de-AT;q=0.8",
  });
  expect(html).toContain('<html lang="de">');
});

it.each(["/nowhere", "/p/cut-short", "/p/%E0%A4%A"])(
  "tells a browser that %s is not there",
  async (path) => {
    const { response, html } = await open(path);
    expect(response.status).toBe(404);
    expect(html).toContain("<h1>There is nothing here</h1>");
  },
);
