import type { Page } from "@isego/contract";
import type { Database } from "@isego/database";
import { startTestServer } from "@isego/dev/testing/test-server";
import { afterAll, expect } from "vitest";

export { times } from "@isego/dev/testing/times";

/** A server and a database for the tests of one file. */
export async function serverForFile(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(() => server.stop());
  return server;
}

/** Follows a list's cursors to its end. */
export async function readAll<Item>(list: (cursor?: string) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export const idsOf = (items: { id: string }[]) => items.map((item) => item.id);

/** Resolves once some query of this database waits for another's lock. */
export async function untilLockIsAwaited(db: Database) {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await db.execute(waiting)).rowCount, { timeout: 30_000 }).toBe(1);
}
