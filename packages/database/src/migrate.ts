import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate as applyMigrations } from "drizzle-orm/node-postgres/migrator";
import type { Database } from "./connect";
import { cancelHangUp, patientLimits } from "./time-limits";

const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));

/** Brings the schema up to date, however long that takes. Servers that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const client = await db.$client.connect();
  cancelHangUp(client);
  try {
    await client.query(`set statement_timeout = 0;
      set idle_in_transaction_session_timeout = ${patientLimits.waitMs}`);
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await applyMigrations(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock, whatever state it is in.
    client.release(true);
  }
}
