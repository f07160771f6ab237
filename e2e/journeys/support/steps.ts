import type { TestMember, TestServer } from "@isego/dev/testing/test-server";
import { expect } from "@playwright/test";
import type { Phone } from "./phone";

const password = "a long enough secret";

function mailedCode(server: TestServer, email: string) {
  return server.services.mailer.read(email)[0].text.match(/\d{6}/)?.[0] ?? "";
}

/** Fills in the first page of the hosted sign-in. */
export async function enter(phone: Phone, way: "Sign up" | "Sign in", email: string) {
  await phone.tap(way);
  const hosted = phone.page.frameLocator("iframe");
  await hosted.getByLabel("Email").fill(email);
  await hosted.getByLabel("Password", { exact: true }).fill(password);
  await hosted
    .getByRole("button", { name: way === "Sign up" ? "Create account" : "Sign in", exact: true })
    .click();
  return hosted;
}

/** With a known address this sets its password, and so also signs a test member in. */
export async function signUp(phone: Phone, server: TestServer, email: string) {
  const hosted = await enter(phone, "Sign up", email);
  await expect(hosted.getByRole("heading", { name: "Check your email" })).toBeVisible();
  await hosted.getByLabel("Code").fill(mailedCode(server, email));
  await hosted.getByRole("button", { name: "Confirm" }).click();
}

export async function swear(phone: Phone, name: string) {
  await phone.scrollTo(phone.text(/^Version \d/), 3000);
  await phone.field(/name$/).fill(name);
  await phone.checkbox("I swear").click();
  await phone.tap("Confirm");
}

export async function openSettings(phone: Phone) {
  await phone.tap("Your profile");
  await phone.tap("Settings");
}

/** A reader, and a writer whom they follow. */
export async function neighbours(server: TestServer) {
  const [noor, mara] = await Promise.all([
    server.visitor("Noor Okafor"),
    server.citizen("Mara Lind"),
  ]);
  await noor.follow({ id: mara.id });
  return { noor, mara };
}

/** Fills a reader's Feed with "Post 1." up to the newest, from as many writers as that takes. */
export async function fillFeed(server: TestServer, reader: TestMember, count: number) {
  let writer = reader;
  for (let number = 1; number <= count; number += 1) {
    if (number % 25 === 1) {
      writer = await server.visitor("Teo Brandt");
      await reader.follow({ id: writer.id });
    }
    await writer.createPost({ text: `Post ${number}.` });
  }
  return writer;
}

/** The next call of this kind reaches the server, but its answer never comes back. */
export async function loseNextAnswer(phone: Phone, url: RegExp) {
  let lost = false;
  await phone.page.route(url, async (route) => {
    if (lost || route.request().method() !== "POST") return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

export const returnToApp = (phone: Phone) =>
  phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

/** Calls of this kind wait until the returned function is called. */
export async function holdCalls(phone: Phone, url: RegExp) {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await phone.page.route(url, (route) => held.then(() => route.continue()));
  return release;
}
