import type { Services } from "./services";

/** Scheduled work. It must be safe to run twice, or in two processes at once. */
export interface Job {
  name: string;
  /** Once `stopping` is aborted it finishes the step at hand, and leaves the rest due. */
  runDue(services: Services, stopping?: AbortSignal): Promise<void>;
}

/** The next rows that are due, in the order to take them, leaving out those in `tried`. */
export type FindDue = (services: Services, tried: string[]) => Promise<{ id: string }[]>;

interface DueRows {
  name: string;
  findDue: FindDue;
  /** Claims one row, checks that it is still due, and moves it on. */
  advance(services: Services, id: string): Promise<void>;
}

/** A job over rows that say when they are due. A row that fails holds up no other. */
export function dueRowsJob({ name, findDue, advance }: DueRows): Job {
  return {
    name,
    async runDue(services, stopping) {
      const tried: string[] = [];
      for (;;) {
        const due = await findDue(services, tried);
        if (due.length === 0) return;
        for (const { id } of due) {
          if (stopping?.aborted) return;
          tried.push(id);
          await advance(services, id).catch((error: unknown) =>
            services.log.error("job step failed", error, { job: name, id }),
          );
        }
      }
    },
  };
}
