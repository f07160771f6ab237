import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const unwrap = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** PostgreSQL's own error behind a failed query, if it was PostgreSQL that refused. */
export function postgresError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrap(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

const DEADLOCK = "40P01";

export const isDeadlock = (error: unknown): boolean => postgresError(error)?.code === DEADLOCK;

/** A row that a write refers to is not there, or went while the write ran. */
export const isMissingReference = (error: unknown): boolean =>
  postgresError(error)?.code === "23503";

/** SQLSTATEs, or whole classes of them. */
const OUTAGE_STATES = [
  "08", // the connection failed
  "25006", // a standby that has yet to take over
  "25P03", // a transaction paused for too long
  DEADLOCK, // at every attempt
  "53", // resources are exhausted
  "55000", // the database is closed to connections
  "57", // a shutdown, or a statement's time limit
];
// pg gives these faults no code.
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

/** The database is away, and the same call may work later. */
export function isOutage(error: unknown): boolean {
  const cause = unwrap(error);
  if (cause instanceof pg.DatabaseError) {
    return OUTAGE_STATES.some((state) => cause.code?.startsWith(state));
  }
  if (cause instanceof AggregateError) return cause.errors.some(isOutage);
  return cause instanceof Error && ("syscall" in cause || OUTAGE_MESSAGES.test(cause.message));
}
