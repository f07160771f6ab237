import { allowLongWork, transaction, type Transaction } from "@isego/database";
import { and, eq, lte, notInArray, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { dueRowsJob, type Job } from "./job";

const BATCH = 100;

type TableWithId = PgTable & { id: AnyPgColumn<{ data: string; notNull: true }> };

interface Deadlines<Table extends TableWithId> {
  name: string;
  table: Table;
  /** Picks the rows that are still to be settled. */
  waiting: SQL;
  deadline: AnyPgColumn;
  /** Gets the row locked, and must leave it no longer waiting. */
  settle(tx: Transaction, row: Table["$inferSelect"], now: Date): Promise<void>;
}

/** A job that settles each row once, in a transaction of its own, when its deadline has passed. */
export function deadlineJob<Table extends TableWithId>(rows: Deadlines<Table>): Job {
  const table: TableWithId = rows.table;
  const isDue = (now: Date): SQL | undefined => and(rows.waiting, lte(rows.deadline, now));

  return dueRowsJob({
    name: rows.name,
    findDue: ({ db, clock }, tried) =>
      db
        .select({ id: table.id })
        .from(table)
        .where(and(isDue(clock.now()), notInArray(table.id, tried)))
        .orderBy(rows.deadline)
        .limit(BATCH),
    advance: ({ db, clock }, id) =>
      transaction(db, async (tx) => {
        const now = clock.now();
        const [row] = await tx
          .select()
          .from(table)
          .where(and(eq(table.id, id), isDue(now)))
          .for("no key update", { skipLocked: true });
        if (!row) return;
        await allowLongWork(tx);
        await rows.settle(tx, row, now);
      }),
  });
}
