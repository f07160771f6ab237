import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type pg from "pg";
import { drizzleOptions, type Database, type Transaction } from "./connect";
import { isDeadlock } from "./errors";
import { perObject } from "./per-object";
import { hangUpAfter, patientLimits } from "./time-limits";

const MAX_ATTEMPTS = 4;

// One Drizzle instance for each connection, so that its prepared queries are built once.
const overConnection = perObject((client: pg.PoolClient): Transaction =>
  drizzle(client, drizzleOptions),
);

// Drizzle's own helper leaks the connection when `begin` fails.
async function attempt<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  let broken = false;
  try {
    await client.query("begin");
    const result = await work(overConnection(client));
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Runs `work` all or nothing. A deadlock runs it again, so it must not call outside services. */
export async function transaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempts = 1; ; attempts += 1) {
    try {
      return await attempt(db, work);
    } catch (error) {
      if (!isDeadlock(error) || attempts === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Waits for, and holds until the transaction ends, a lock on something that has no row. */
export async function advisoryLock(tx: Transaction, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Gives a job's transaction minutes in place of seconds: no page size bounds its work. */
export async function allowLongWork(tx: Transaction): Promise<void> {
  await tx.execute(`set local statement_timeout = ${patientLimits.workMs}`);
  hangUpAfter(tx.$client, patientLimits.workMs);
}
