import type { Job, Services } from "@isego/services";
import { allJobs } from "./all-jobs";

const TICK_MS = 5000;

export interface JobTimer {
  /** Runs what is due at every tick from now on. */
  start(tickMs?: number): void;
  /** Resolves once everything that is due now has run. */
  runDue(): Promise<void>;
  /** Resolves once each job has finished the step that it is at. */
  stop(): Promise<void>;
}

/** Each job keeps its own pace, so a stalled store delays no verdict. */
export function createJobTimer(services: Services): JobTimer {
  const underWay = new Map<Job, Promise<void>>();
  const stopping = new AbortController();
  let interval: NodeJS.Timeout | undefined;

  function run(job: Job): Promise<void> {
    const running =
      underWay.get(job) ??
      job
        .runDue(services, stopping.signal)
        .catch((error: unknown) => services.log.error("job failed", error, { job: job.name }))
        .finally(() => underWay.delete(job));
    underWay.set(job, running);
    return running;
  }

  return {
    start(tickMs = TICK_MS) {
      interval = setInterval(() => allJobs.forEach((job) => void run(job)), tickMs);
    },
    async runDue() {
      for (const job of allJobs) {
        // A run that began earlier may have missed what is due now.
        await underWay.get(job);
        await run(job);
      }
    },
    async stop() {
      clearInterval(interval);
      stopping.abort();
      await Promise.all(underWay.values());
    },
  };
}
