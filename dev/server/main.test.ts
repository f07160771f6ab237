import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { describe, expect, it, onTestFinished } from "vitest";
import { createThrowawayDatabase } from "../database";

const entry = fileURLToPath(new URL("main.ts", import.meta.url));

function start(settings: Record<string, string>, options = ["--no-seed"]) {
  const child = spawn(process.execPath, ["--import", "tsx", entry, ...options], {
    env: { ...process.env, HOST: "", PORT: "0", ...settings },
  });
  onTestFinished(() => void child.kill());
  return child;
}

async function expectOneSentence(settings: Record<string, string>, sentence: RegExp) {
  const child = start(settings);
  const [said, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);
  expect(said.trim().split("\n")).toEqual([expect.stringMatching(sentence)]);
  expect(exitCode).toBe(1);
}

async function takePort() {
  const holder = createServer().listen(0, "127.0.0.1");
  await once(holder, "listening");
  return { holder, port: (holder.address() as AddressInfo).port };
}

describe("the dev server's entry", () => {
  it("creates and migrates a missing database, listens on loopback, and ends on SIGTERM", async () => {
    const database = await createThrowawayDatabase();
    await database.drop();
    onTestFinished(() => database.drop());

    const child = start({ DATABASE_URL: database.url });
    const [greeting] = await once(child.stdout, "data");
    const url = String(greeting).match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    expect(await (await fetch(`${url}/charter`)).json()).toMatchObject({ version: "1.0.0" });

    child.kill();
    expect(await once(child, "exit")).toEqual([0, null]);
  });

  it("seeds an empty database before it listens", { timeout: 180_000 }, async () => {
    const database = await createThrowawayDatabase();
    onTestFinished(() => database.drop());

    let said = "";
    for await (const output of start({ DATABASE_URL: database.url }, []).stdout) {
      if ((said += output).includes("http://")) break;
    }
    expect(said).toMatch(/demo town.*API is at/s);
  });

  it("says what to set when no database server answers", async () => {
    // An empty socket directory, because another process could bind a released TCP port.
    const socketDirectory = await mkdtemp(join(tmpdir(), "isego-"));
    onTestFinished(() => rm(socketDirectory, { recursive: true }));
    await expectOneSentence(
      { DATABASE_URL: `postgres://localhost/isego?host=${socketDirectory}` },
      /^No PostgreSQL server answers.*DATABASE_URL/,
    );
  });

  it("says what to set when the database server refuses us", async () => {
    const database = await createThrowawayDatabase();
    onTestFinished(() => database.drop());
    const asStranger = Object.assign(new URL(database.url), { username: "isego_nobody" });
    await expectOneSentence({ DATABASE_URL: asStranger.href }, /isego_nobody.*DATABASE_URL/);
  });

  it("says what to set when its port is taken", async () => {
    const { holder, port } = await takePort();
    onTestFinished(() => void holder.close());
    await expectOneSentence({ PORT: String(port) }, /set PORT to a free port/);
  });
});
