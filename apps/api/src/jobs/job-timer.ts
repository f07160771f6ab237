import type { Job, Services } from "@isego/services";
import { allJobs } from "./all-jobs";

const TICK_MS = 5000;

export interface JobTimer {
  /** Runs what is due every few seconds from now on. */
  start(): void;
  /** Resolves once everything that is due now has run. */
  runDue(): Promise<void>;
  /** Resolves once the jobs that are under way have finished. */
  stop(): Promise<void>;
}

/** Each job keeps its own pace, so a stalled store delays no verdict. */
export function createJobTimer(services: Services, jobs: Job[] = allJobs): JobTimer {
  const underWay = new Map<Job, Promise<void>>();
  let interval: NodeJS.Timeout | undefined;

  function run(job: Job): Promise<void> {
    const running =
      underWay.get(job) ??
      job
        .runDue(services)
        .catch((error: unknown) => services.log.error("job failed", error, { job: job.name }))
        .finally(() => underWay.delete(job));
    underWay.set(job, running);
    return running;
  }

  return {
    start() {
      interval = setInterval(() => jobs.forEach((job) => void run(job)), TICK_MS);
    },
    async runDue() {
      for (const job of jobs) {
        // A run that began earlier may have missed what is due now.
        await underWay.get(job);
        await run(job);
      }
    },
    async stop() {
      clearInterval(interval);
      await Promise.all(underWay.values());
    },
  };
}
