import assert from "node:assert/strict";
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import type { Relay } from "./relay";

export interface ServerSettings {
  databaseUrl: string;
  poolSize: number;
  jobTickMs: number;
  outsideUrl: string;
  clockFile: string;
}

/** A place for one server process at a time. */
export interface Server {
  relay: Relay;
  /** Unset while the process is down, since its port may go to another program. */
  url?: string;
  /** Errors that no fault explains, and ends that nobody asked for. */
  surprises: string[];
  start(): Promise<void>;
  kill(): Promise<void>;
}

export function createServer(relay: Relay, settings: Omit<ServerSettings, "databaseUrl">): Server {
  let running: ChildProcess | undefined;

  const server: Server = {
    relay,
    surprises: [],
    async start() {
      const child = fork(new URL("server-entry.ts", import.meta.url), {
        execArgv: ["--import", "tsx"],
        env: {
          ...process.env,
          STRESS_SETTINGS: JSON.stringify({ ...settings, databaseUrl: relay.url }),
        },
      });
      running = child.on("exit", (code) => {
        running = server.url = undefined;
        if (!child.killed) server.surprises.push(`A server ended by itself, with code ${code}`);
      });
      child.on("message", (said) => typeof said === "string" && server.surprises.push(said));
      const [port] = await Promise.race([once(child, "message"), once(child, "exit")]);
      assert(running, "A server did not start");
      server.url = `http://127.0.0.1:${port}`;
    },
    async kill() {
      server.url = undefined;
      if (running?.kill("SIGKILL")) await once(running, "exit");
    },
  };
  return server;
}
