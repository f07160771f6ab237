import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { claimEntitlement } from "@isego/services/entitlements";
import express from "express";
import { afterAll, describe, expect, it } from "vitest";
import { storeSettings } from "../../src/outside/store-settings";
import { createStores } from "../../src/outside/stores";
import { serverForFile } from "../support";
import { fetchFrom } from "./loopback";
import { newKeys } from "./signing";

const server = await serverForFile();
const folder = mkdtempSync(join(tmpdir(), "isego-keys-"));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const appStore = {
  APP_STORE_BUNDLE_ID: "org.example.isego",
  APP_STORE_APPLE_ID: "1234567890",
  APP_STORE_ISSUER_ID: "issuer",
  APP_STORE_KEY_ID: "key",
  APP_STORE_KEY_FILE: saved("apple.p8", newKeys("ec").privateKey),
};
const googlePlay = {
  GOOGLE_PLAY_PACKAGE: "org.example.isego",
  GOOGLE_PLAY_KEY_FILE: saved(
    "google.json",
    JSON.stringify({ client_email: "play@example.org", private_key: newKeys("rsa").privateKey }),
  ),
};

const neverAnswers = await fetchFrom(express().use(() => {}));
const storesFor = (settings) => createStores(storeSettings.parse(settings), neverAnswers);
const faultsIn = (settings) =>
  storeSettings.safeParse(settings).error.issues.map(({ path }) => path[0]);

describe("the release's stores", () => {
  it("are those that are set up", () => {
    expect([...storesFor({}).verifiers.keys()]).toEqual([]);
    expect([...storesFor(appStore).verifiers.keys()]).toEqual(["app_store"]);
    expect([...storesFor(googlePlay).verifiers.keys()]).toEqual(["google_play"]);
  });

  it.each(["test", "app_store", "google_play"])(
    "refuse the test store's receipt, sent as %s",
    async (store) => {
      const viewer = await server.visitor();
      const { receipt } = await server.services.testStore.issueReceipt(viewer.id, "lifetime");
      const stores = storesFor({ ...appStore, ...googlePlay });
      await expect(
        claimEntitlement({ ...server.services, stores, viewer }, { store, receipt }),
      ).rejects.toMatchObject({ code: "invalid_receipt" });
    },
  );

  it.concurrent.each(["app_store", "google_play"])("give up when %s stalls", async (store) => {
    const verifier = storesFor({ ...appStore, ...googlePlay }).verifiers.get(store);
    const key = { storeTransactionId: "1", product: "yearly", sandbox: false };
    await expect(verifier.lookUp(key)).rejects.toThrow("timeout");
  });
});

describe("store settings", () => {
  it.each([
    ["GOOGLE_PLAY_KEY_FILE", { GOOGLE_PLAY_PACKAGE: "org.example.isego" }],
    ["GOOGLE_PLAY_KEY_FILE", { ...googlePlay, GOOGLE_PLAY_KEY_FILE: appStore.APP_STORE_KEY_FILE }],
    ["APP_STORE_KEY_FILE", { ...appStore, APP_STORE_KEY_FILE: join(folder, "absent.p8") }],
    ["APP_STORE_KEY_FILE", { ...appStore, APP_STORE_KEY_FILE: saved("note.txt", "no key") }],
    ["APP_STORE_APPLE_ID", { ...appStore, APP_STORE_APPLE_ID: "ana@example.org" }],
    ["SANDBOX_MEMBER_IDS", { SANDBOX_MEMBER_IDS: "ana@example.org" }],
  ])("name %s when it is at fault", (name, settings) => {
    expect(faultsIn(settings)).toEqual([name]);
  });

  it("take member ids in any letter case and spacing", () => {
    const ids = [crypto.randomUUID(), crypto.randomUUID()];
    const SANDBOX_MEMBER_IDS = `${ids[0].toUpperCase()} , ${ids[1]},`;
    expect(storesFor({ SANDBOX_MEMBER_IDS }).sandboxMemberIds).toEqual(ids);
  });
});
