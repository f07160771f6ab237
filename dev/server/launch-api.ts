import { connect } from "@isego/database";
import type { Log } from "@isego/services";
import { findOrCreateDatabase } from "../database";
import { prepareTown } from "../seed/prepare-town";
import { readFreePort, wantsSeed } from "../settings";
import { startDevServer, type DevServer } from "./start-dev-server";

/** The dev server as the environment and the command line ask for it, with its jobs running. */
export async function launchApi(host: string, log: Log): Promise<DevServer> {
  const seed = wantsSeed();
  const port = await readFreePort("PORT", 4000, host);
  const databaseUrl = await findOrCreateDatabase();
  const server = await startDevServer({
    host,
    log,
    port,
    databaseUrl,
    pool: { patient: false },
    async beforeListening(services) {
      // Seeding takes far longer than a member's call may.
      const db = connect(databaseUrl, { patient: true });
      await prepareTown({ ...services, db }, { seed }).finally(() => db.$client.end());
    },
  });
  server.jobs.start();
  return server;
}
