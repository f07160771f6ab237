import { once } from "node:events";
import { readdir, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { createConnection } from "node:net";
import { join } from "node:path";
import { hostedPages } from "@isego/contract";
import { connect, quotaUses, transaction } from "@isego/database";
import { createThrowawayDatabase } from "@isego/dev/database";
import { codeIn } from "@isego/dev/stand-ins/mailbox";
import { httpClient } from "@isego/dev/testing/http-client";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { charterFolder } from "../charter-folder";
import { newEmail, password } from "../sign-in-support";
import { untilLockIsAwaited } from "../support";
import { installRelease } from "./install-release";
import { certificate, startMailServer, unknownMailbox } from "./mail-server";

const release = await installRelease();
const database = await createThrowawayDatabase();
const mailServers = [await startMailServer("smtp"), await startMailServer("smtps")];
afterAll(() => Promise.all([database.drop(), ...mailServers.map((server) => server.stop())]));

const settings = {
  DATABASE_URL: database.url,
  PUBLIC_URL: "https://isego.example",
  PORT: "0",
  TRUSTED_PROXIES: "1",
  SMTP_URL: mailServers[0].url,
  MAIL_FROM: "no-reply@isego.example",
  OPERATOR_NAME: "Lind & Brandt",
  OPERATOR_EMAIL: "hall@example.org",
  NODE_EXTRA_CA_CERTS: join(release.folder, "mail.pem"),
};

// Both start at once on the empty database, so each test also rests on their migrating safely.
let servers;
beforeAll(async () => {
  await writeFile(settings.NODE_EXTRA_CA_CERTS, certificate);
  servers = await Promise.all(
    mailServers.map(({ url }) => release.startServer({ ...settings, SMTP_URL: url })),
  );
});

it("installs nothing of the app's, and serves nothing of development's", async () => {
  const installed = await readdir(join(release.folder, "node_modules"));
  expect(installed.filter((name) => /^@?(expo|react|isego)/.test(name))).toEqual([
    "expo-server-sdk",
  ]);
  for (const path of ["/dev", "/dev/mail", "/dev/sign-in-bridge.js"]) {
    expect((await fetch(servers[0].url + path)).status).toBe(404);
  }
});

it.each([
  ["STARTTLS", 0, 1],
  ["implicit TLS", 1, 0],
])("takes a sign-up through %s to a first post on the other process", async (_, one, other) => {
  const email = newEmail();
  const challenge = await httpClient(servers[one].url).signUp({ email, password });
  const [mail] = mailServers[one].mails;
  expect(mail).toMatchObject({ to: [email], secure: true });

  const code = codeIn(mail.message.slice(mail.message.indexOf("\r\n\r\n")));
  const { token } = await httpClient(servers[other].url).verifyCode({ ...challenge, code });
  const member = httpClient(servers[other].url, token);
  const charter = await member.getCharter();
  await member.swearOath({ charterVersionId: charter.id, signedName: "Nora Olsen" });
  await member.createPost({ text: "Good morning, town" });

  expect((await member.listFeed()).items).toMatchObject([{ text: "Good morning, town" }]);
  const logged = JSON.stringify(servers.map(({ log }) => log));
  for (const secret of [email, password, code, token]) expect(logged).not.toContain(secret);
});

it("blames the address when the mail server knows no such mailbox", async () => {
  await expect(
    httpClient(servers[0].url).signUp({ email: unknownMailbox, password }),
  ).rejects.toMatchObject({ details: { fields: { email: "invalid" } } });
});

it("serves its pages, styles and fonts under HSTS and a strict content policy", async () => {
  const page = await fetch(servers[0].url + hostedPages.signUp);
  expect(page.headers.get("Strict-Transport-Security")).toContain("max-age=31536000");
  expect(page.headers.get("Content-Security-Policy")).toMatch(
    /^default-src 'none';.*frame-ancestors 'none'$/,
  );
  const html = await page.text();
  expect(html).toContain("Lind &amp; Brandt");

  const css = await (await fetch(`${servers[0].url}/assets/page.css`)).text();
  for (const file of [...html.match(/(?<=\/assets\/)[^"]+/g), ...css.match(/fonts\/[^"]+/g)]) {
    expect((await fetch(`${servers[0].url}/assets/${file}`, { method: "HEAD" })).status, file).toBe(
      200,
    );
  }
});

it("lets the keeper publish a charter once, with only the database's address", async () => {
  const folder = await charterFolder("2.0.0");
  const publish = () => release.keeper({ DATABASE_URL: database.url }, "publish", folder);

  expect((await publish()).stdout).toContain("Every member must now swear to it.");
  expect(await httpClient(servers[0].url).getCharter()).toMatchObject({ version: "2.0.0" });
  await expect(publish()).rejects.toMatchObject({
    code: 1,
    stderr: "Version 2.0.0 is not higher than the current charter, 2.0.0. Rename its folder.\n",
  });
});

it("drops an unused connection at SIGTERM, answers the request under way, and exits", async () => {
  const { url, log, child, exitCode } = await release.startServer(settings);
  const unused = createConnection(Number(new URL(url).port), "127.0.0.1");
  await once(unused, "connect");
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const call = request(`${url}/auth/signin`, { method: "POST", headers });
  await once(call, "continue");

  child.kill("SIGTERM");
  await once(unused, "close");
  const [response] = await once(
    call.end(JSON.stringify({ email: newEmail(), password })),
    "response",
  );

  expect(response.resume().statusCode).toBe(401);
  expect(await exitCode).toBe(0);
  expect(log.at(-1).message).toBe("stopped");
});

describe("with no other server running", () => {
  const db = connect(database.url, { patient: true });
  const isSpent = eq(quotaUses.subject, "spent");
  afterAll(() => db.$client.end());

  beforeEach(async () => {
    for (const { child } of servers) child.kill("SIGTERM");
    await Promise.all(servers.map(({ exitCode }) => exitCode));
    await db.insert(quotaUses).values({ subject: "spent", quota: "posts", expiresAt: new Date(0) });
  });

  it("finishes the job under way at SIGTERM, then exits", async () => {
    // The job waits for this lock, so it is still under way when the signal comes.
    const { exitCode } = await transaction(db, async (tx) => {
      await tx.select().from(quotaUses).where(isSpent).for("update");
      const server = await release.startServer(settings);
      await untilLockIsAwaited(db);
      server.child.kill("SIGTERM");
      await expect.poll(() => server.log.at(-1).message, { timeout: 15_000 }).toBe("stopping");
      return server;
    });

    expect(await exitCode).toBe(0);
    expect(await db.$count(quotaUses, isSpent)).toBe(0);
  });

  it("lets the keeper run what is due", async () => {
    expect((await release.keeper(settings, "run-jobs")).stdout).toContain("has run");
    expect(await db.$count(quotaUses, isSpent)).toBe(0);
  });
});
