import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { prepareDatabase } from "@isego/api";
import { connect, type Database } from "@isego/database";
import { createThrowawayDatabase } from "@isego/dev/database";
import { startOutside, type Outside } from "./outside";
import { startRelay } from "./relay";
import { createServer, type Server } from "./server";
import { sharedClock, type SharedClock } from "./shared-clock";

export const POOL_SIZE = 5;
const JOB_TICK_MS = 300;

/** Two server processes on one database, and all that surrounds them. */
export interface Rig {
  servers: Server[];
  outside: Outside;
  clock: SharedClock;
  /** Straight to PostgreSQL, past the relays. */
  db: Database;
  closed: boolean;
}

export async function withRig<Result>(work: (rig: Rig) => Promise<Result>): Promise<Result> {
  const database = await createThrowawayDatabase();
  const folder = await mkdtemp(join(tmpdir(), "isego-stress-"));
  const outside = await startOutside();
  const settings = {
    poolSize: POOL_SIZE,
    jobTickMs: JOB_TICK_MS,
    outsideUrl: outside.url,
    clockFile: join(folder, "clock"),
  };
  const relays = [await startRelay(database.url), await startRelay(database.url)];
  const rig: Rig = {
    servers: relays.map((relay) => createServer(relay, settings)),
    outside,
    clock: sharedClock(settings.clockFile),
    db: connect(database.url, { size: 2, patient: true }),
    closed: false,
  };

  try {
    rig.clock.setHoursAhead(0);
    await prepareDatabase(rig);
    await Promise.all(rig.servers.map((server) => server.start()));
    return await work(rig);
  } finally {
    rig.closed = true;
    await Promise.all(rig.servers.map((server) => server.kill()));
    for (const relay of relays) relay.close();
    await Promise.all([outside.close(), rig.db.$client.end(), rm(folder, { recursive: true })]);
    await database.drop();
  }
}
