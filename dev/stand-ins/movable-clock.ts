import { onlyRow, type Database } from "@isego/database";
import type { Clock } from "@isego/services";
import { sql } from "drizzle-orm";

export interface MovableClock extends Clock {
  advance(minutes: number): Promise<void>;
}

/** The real time plus every jump so far. Jumps are stored, so a restart never turns time back. */
export async function createMovableClock(db: Database): Promise<MovableClock> {
  // One implicit transaction, whose lock lets two servers start together.
  await db.execute(`
    select pg_advisory_xact_lock(hashtextextended('dev clock', 0));
    create schema if not exists dev;
    create table if not exists dev.clock_jumps (minutes double precision not null)`);

  async function readOffsetMs(): Promise<number> {
    const { rows } = await db.execute<{ ms: number }>(
      "select coalesce(sum(minutes), 0) * 60000 as ms from dev.clock_jumps",
    );
    return onlyRow(rows).ms;
  }

  let offsetMs = await readOffsetMs();
  return {
    now: () => new Date(Date.now() + offsetMs),
    async advance(minutes) {
      await db.execute(sql`insert into dev.clock_jumps values (${minutes})`);
      offsetMs = await readOffsetMs();
    },
  };
}
