import { setTimeout as pause } from "node:timers/promises";
import type { Server } from "../rig/server";
import { until } from "../rig/until";

const CUT_MS = 1000;

/** Resolves when the harm has lasted long enough. `interrupted` is what the process was doing. */
type Harm = (server: Server, interrupted?: Promise<unknown>) => Promise<unknown>;

export function untilReadyGives(server: Server, status: number): Promise<unknown> {
  return until(`/ready to give ${status}`, async () => {
    const response = await fetch(`${server.url}/ready`, { method: "HEAD" });
    return response.status === status;
  });
}

export const harms: Record<"kill" | "cut" | "silence", Harm> = {
  kill: (server) => server.kill(),
  cut(server) {
    server.relay.cut();
    return Promise.all([untilReadyGives(server, 503), pause(CUT_MS)]);
  },
  // The other process has to finish the work while PostgreSQL still believes in the silent one.
  silence(server, interrupted) {
    server.relay.silence();
    return Promise.all([untilReadyGives(server, 503), interrupted]);
  },
};
