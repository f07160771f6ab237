import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const repository = fileURLToPath(new URL("../../..", import.meta.url));
export const appFolder = join(repository, "apps/mobile");

/** Runs one of Expo's programs as for a release, with no network. Gives what it printed. */
export function runExpo(program: "cli" | "autolinking", args: string[], cwd = appFolder): string {
  const script = createRequire(join(appFolder, "package.json")).resolve(`expo/bin/${program}`);
  return execFileSync(process.execPath, [script, ...args], {
    cwd,
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: "https://isego.example.org",
    },
  });
}
