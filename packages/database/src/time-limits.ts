import type pg from "pg";

export interface TimeLimits {
  /** For getting a connection, and for a pause inside a transaction. */
  waitMs: number;
  /** For a query, or for a whole transaction. */
  workMs: number;
}

const MINUTE_MS = 60_000;

/** A member's call gets its 503 long before the app gives up on it. */
export const briefLimits: TimeLimits = { waitMs: 2500, workMs: 5000 };
export const patientLimits: TimeLimits = { waitMs: MINUTE_MS, workMs: 30 * MINUTE_MS };

const hangUps = new WeakMap<pg.PoolClient, NodeJS.Timeout>();

export function cancelHangUp(client: pg.PoolClient): void {
  clearTimeout(hangUps.get(client));
}

/**
 * Only our side can give up on a network that has gone silent. pg's `query_timeout` would leave
 * the dead connection open, and the rollback that follows would wait as long again.
 */
export function hangUpAfter(client: pg.PoolClient, ms: number): void {
  cancelHangUp(client);
  hangUps.set(client, setTimeout(() => void client.end(), ms).unref());
}
