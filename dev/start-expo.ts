import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as pause } from "node:timers/promises";
import { LOOPBACK } from "./settings";

const project = new URL("app/", import.meta.url);
const POLL_MS = 250;

interface ExpoOptions {
  host: string;
  port: number;
  apiUrl: string;
}

interface ExpoServer {
  url: string;
  /** True once it answers; false if it ended first. */
  ready: Promise<boolean>;
  ended: Promise<unknown>;
  /** Gives its exit code. */
  stop(): Promise<number>;
}

/** Expo's dev server for the app's dev entry. */
export function startExpo({ host, port, apiUrl }: ExpoOptions): ExpoServer {
  const cli = createRequire(project).resolve("expo/bin/cli");
  const reach = host === LOOPBACK ? "--localhost" : "--lan";
  const expo = spawn(process.execPath, [cli, "start", "--port", String(port), reach], {
    cwd: project,
    stdio: "inherit",
    env: {
      // Unless told otherwise, Expo calls no outside service and probes no network.
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  const ended = once(expo, "exit");
  // Also when this process crashes.
  process.on("exit", () => expo.kill());

  const url = `http://${LOOPBACK}:${port}`;
  async function awaitAnswer(): Promise<boolean> {
    while (expo.exitCode === null && expo.signalCode === null) {
      const status = await fetch(`${url}/status`).catch(() => null);
      if (status?.ok) return true;
      await pause(POLL_MS);
    }
    return false;
  }

  return {
    url,
    ended,
    ready: awaitAnswer(),
    async stop() {
      expo.kill();
      await ended;
      return expo.exitCode ?? 0;
    },
  };
}
