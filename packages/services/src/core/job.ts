import type { Services } from "./services";

/** Scheduled work. It must be safe to run twice, or in two processes at once. */
export interface Job {
  name: string;
  runDue(services: Services): Promise<void>;
}

interface DueRows {
  name: string;
  /** The next rows that are due, in the order to take them, leaving out those in `tried`. */
  findDue(services: Services, tried: string[]): Promise<{ id: string }[]>;
  /** Claims one row with `SKIP LOCKED`, checks that it is still due, and moves it on. */
  advance(services: Services, id: string): Promise<void>;
}

/** A job over rows that say when they are due. A row that fails holds up no other. */
export function dueRowsJob({ name, findDue, advance }: DueRows): Job {
  return {
    name,
    async runDue(services) {
      const tried: string[] = [];
      for (;;) {
        const due = await findDue(services, tried);
        if (due.length === 0) return;
        for (const { id } of due) {
          tried.push(id);
          await advance(services, id).catch((error: unknown) =>
            services.log.error("job step failed", error, { job: name, id }),
          );
        }
      }
    },
  };
}
