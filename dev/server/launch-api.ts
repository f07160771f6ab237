import type { Log } from "@isego/services";
import { findOrCreateDatabase } from "../database";
import { prepareTown } from "../seed/prepare-town";
import { readFreePort, wantsSeed } from "../settings";
import { startDevServer, type DevServer } from "./start-dev-server";

/** The dev server as the environment and the command line ask for it, with its jobs running. */
export async function launchApi(host: string, log: Log): Promise<DevServer> {
  const seed = wantsSeed();
  const server = await startDevServer({
    host,
    log,
    port: await readFreePort("PORT", 4000, host),
    databaseUrl: await findOrCreateDatabase(),
    pool: { patient: false },
    beforeListening: (services) => prepareTown(services, { seed }),
  });
  server.jobs.start();
  return server;
}
