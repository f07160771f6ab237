import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { browserKeys } from "@isego/dev/stand-ins/browser-keys";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import express from "express";
import which from "which";

const exported = fileURLToPath(new URL("../dev/app/dist", import.meta.url));

/** The system's Chromium. `CHROMIUM` names one that is called otherwise, or isn't on the PATH. */
export const chromiumOptions: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
};

export interface Preview {
  url: string;
  /** A phone-sized browser that talks to `apiUrl`, signed in as `member` if there is one. */
  phone(apiUrl: string, member?: { id: string; token: string }): BrowserContextOptions;
  stop(): void;
}

/** Serves what `npm run preview:export` made. */
export async function servePreview(): Promise<Preview> {
  const server = express()
    .use(express.static(exported))
    .use((_request, response) => response.sendFile("index.html", { root: exported }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    phone(apiUrl, member) {
      const session = member ? JSON.stringify({ token: member.token, memberId: member.id }) : "";
      const localStorage = [
        { name: browserKeys.apiUrl, value: apiUrl },
        { name: browserKeys.vault, value: session },
      ];
      return {
        baseURL: url,
        viewport: { width: 390, height: 844 },
        colorScheme: "dark",
        locale: "en-GB",
        timezoneId: "UTC",
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
      };
    },
    stop: () => server.close().closeAllConnections(),
  };
}
