import { fileURLToPath } from "node:url";
import { buildTown } from "@isego/dev/seed/build-town";
import { testLogins, testPassword } from "@isego/dev/seed/logins";
import { startTestServer } from "@isego/dev/testing/test-server";
import { chromium, expect, type Page } from "@playwright/test";
import { chromiumOptions, servePreview } from "./preview";

// Retakes the README's pictures, in the demo town.

const SETTLE_MS = 2000;

const server = await startTestServer();
const preview = await servePreview();
const browser = await chromium.launch(chromiumOptions);

async function open(login: keyof typeof testLogins, path: string): Promise<Page> {
  const { token } = await server
    .client()
    .signIn({ email: testLogins[login].email, password: testPassword });
  const { id } = await server.client(token).getMe();
  const page = await browser.newPage({
    ...preview.phone(server.url, { id, token }),
    deviceScaleFactor: 1.5,
  });
  await page.goto(path);
  return page;
}

async function capture(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url)),
  });
}

try {
  await buildTown(server.services);

  const visitor = await open("visitor", "/");
  await visitor.getByRole("article").first().waitFor();
  await capture(visitor, "feed");

  await visitor.goto("/discover");
  await visitor.getByRole("searchbox").fill("my shift ends");
  await expect(visitor.getByRole("article")).toHaveCount(1);
  await visitor.getByRole("button", { name: /comments$/ }).click();
  await visitor.emulateMedia({ colorScheme: "light" });
  await capture(visitor, "thread");

  await visitor.emulateMedia({ colorScheme: "dark" });
  await visitor.getByRole("button", { name: "Comment options" }).first().click();
  await visitor.getByRole("button", { name: "Report" }).click();
  await visitor.getByRole("radio").first().click();
  await capture(visitor, "report");

  const juror = await open("citizen", "/jury");
  await juror.emulateMedia({ colorScheme: "light" });
  await juror.getByText("Your vote is awaited").click();
  await capture(juror, "case");
} finally {
  await browser.close();
  preview.stop();
  await server.stop();
}
