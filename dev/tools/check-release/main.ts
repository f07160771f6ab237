// Checks what would ship: the app's two bundles, the built server and the app's permissions.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportApp, readBuiltServer, type Bundle } from "./bundles";
import { declaredPermissions } from "./permissions";

const MAX_MEGABYTES = 7;

const allowedPermissions = [
  "POST_NOTIFICATIONS",
  // Android grants the rest without asking.
  "INTERNET",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

function fail(fault: string): void {
  console.error(`  ${fault}`);
  process.exitCode = 1;
}

function checkBundle({ name, bytes, entry, modules }: Bundle): void {
  const megabytes = bytes / 1e6;
  console.log(`${name}: ${megabytes.toFixed(2)} MB, ${modules.length} modules`);
  if (megabytes > MAX_MEGABYTES) fail(`It is over ${MAX_MEGABYTES} MB.`);
  if (!modules.includes(entry)) fail(`Its list of modules lacks ${entry}, so it proves nothing.`);
  for (const path of modules) {
    if (/^dev\/|@isego\/dev/.test(path)) fail(`It holds ${path}, which must not ship.`);
  }
}

function checkPermissions(names: string[]): void {
  console.log(`permissions: ${names.map((name) => name.split(".").at(-1)).join(", ")}`);
  for (const name of names) {
    if (!allowedPermissions.includes(name)) fail(`Turn ${name} off in apps/mobile/app.config.ts.`);
  }
}

const scratch = mkdtempSync(join(tmpdir(), "isego-release-"));
try {
  checkBundle(readBuiltServer());
  checkPermissions(declaredPermissions(scratch));
  // One at a time: each start of Metro empties NativeWind's compiled styles.
  checkBundle(exportApp("ios", scratch));
  checkBundle(exportApp("android", scratch));
} finally {
  rmSync(scratch, { recursive: true });
}
