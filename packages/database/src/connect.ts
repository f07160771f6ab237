import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import { briefLimits, cancelHangUp, hangUpAfter, patientLimits } from "./time-limits";

/** The pool. Reads go straight to it; writes go through `transaction`. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** One connection, inside a transaction. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export type Queryable = Database | Transaction;

export const drizzleOptions = { casing: "snake_case" } as const;

export interface PoolOptions {
  size?: number;
  /** Nobody is waiting for an answer, so work may take minutes. */
  patient?: boolean;
}

export function connect(url: string, { size = 10, patient = false }: PoolOptions = {}): Database {
  const { waitMs, workMs } = patient ? patientLimits : briefLimits;
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: waitMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: waitMs,
    // With these, PostgreSQL frees the locks of a process that it can no longer hear.
    idle_in_transaction_session_timeout: waitMs,
    statement_timeout: workMs,
    // Compiling takes longer than any of our queries does, and the default page cost is a
    // spinning disk's.
    options: "-c jit=off -c random_page_cost=1.1",
  });
  pool.on("acquire", (client) => hangUpAfter(client, workMs));
  pool.on("release", (_error, client) => cancelHangUp(client));

  // A lost connection fails its query, which is where we answer for it. Unheard, these events
  // would also end the process.
  const ignore = (): void => undefined;
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));

  return drizzle(pool, drizzleOptions);
}
