import { allowLongWork, transaction, type Transaction } from "@isego/database";
import { and, eq, lte, not, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { dueRowsJob, type FindDue, type Job } from "./job";
import { isAnyOf, type TableWithId } from "./sql";

const BATCH_SIZE = 100;

interface Deadlines<Table = TableWithId> {
  table: Table;
  deadline: AnyPgColumn;
  /** Picks the rows that are still to be settled. */
  waiting?: SQL;
}

interface Settling<Table extends TableWithId> extends Deadlines<Table> {
  name: string;
  /** Gets the row locked, and must leave it no longer waiting. */
  settle(tx: Transaction, row: Table["$inferSelect"], now: Date): Promise<void>;
}

function isOverdue({ waiting, deadline }: Deadlines, now: Date): SQL | undefined {
  return and(waiting, lte(deadline, now));
}

export function findOverdue(rows: Deadlines): FindDue {
  const { table, deadline } = rows;
  return ({ db, clock }, tried) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(isOverdue(rows, clock.now()), not(isAnyOf(table.id, sql.param(tried)))))
      .orderBy(deadline)
      .limit(BATCH_SIZE);
}

/** A job that settles each row once, in a transaction of its own, when its deadline has passed. */
export function deadlineJob<Table extends TableWithId>(rows: Settling<Table>): Job {
  const table: TableWithId = rows.table;

  return dueRowsJob({
    name: rows.name,
    findDue: findOverdue(rows),
    advance: ({ db, clock }, id) =>
      transaction(db, async (tx) => {
        const now = clock.now();
        const [row] = await tx
          .select()
          .from(table)
          .where(and(eq(table.id, id), isOverdue(rows, now)))
          .for("no key update", { skipLocked: true });
        if (!row) return;
        await allowLongWork(tx);
        await rows.settle(tx, row, now);
      }),
  });
}
