import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

/** The pool. Reads go straight to it; writes go through `transaction`. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** One connection, inside a transaction. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export type Queryable = Database | Transaction;

export const drizzleOptions = { casing: "snake_case" } as const;

const CONNECT_TIMEOUT_MS = 3000;

export function connect(url: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // Compiling takes longer than any of our queries does.
    options: "-c jit=off",
  });

  // A lost connection fails its query, which is where we answer for it. Unheard, these events
  // would also end the process.
  const ignore = (): void => undefined;
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));

  return drizzle(pool, drizzleOptions);
}
