import { storeRemote, type StoreRemote } from "@isego/dev/testing/store-remote";
import { startTestServer, type TestServer } from "@isego/dev/testing/test-server";
import {
  expect,
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
} from "@playwright/test";
import { servePreview, type Preview } from "../../preview";
import { phoneOn, type Phone } from "./phone";

interface Fixtures {
  /** The real server, on a database of this test's own. */
  server: TestServer;
  store: StoreRemote;
  /** Opens the app on a new phone. */
  open(
    member?: { id: string; token: string },
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Phone>;
}

export const test = base.extend<Fixtures, { preview: Preview }>({
  preview: [
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview);
      preview.stop();
    },
    { scope: "worker" },
  ],

  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  store: ({ server }, provide) => provide(storeRemote(server.url)),

  open: async ({ browser, preview, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (member, path = "/", options = {}) => {
      const context = await browser.newContext({
        ...preview.phone(server.url, member),
        permissions: ["clipboard-read", "clipboard-write"],
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => faults.push(error.error().message));
      context.on("console", (message) => {
        // Chromium itself logs every refusal and every call made offline.
        const ours = !message.text().startsWith("Failed to load resource");
        if (message.type() === "error" && ours) faults.push(message.text());
      });
      context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        const foreign = protocol.startsWith("http") && ![preview.url, server.url].includes(origin);
        if (foreign) faults.push(`The app called ${origin}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return phoneOn(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
