import { setTimeout as pause } from "node:timers/promises";

const POLL_MS = 50;
// Far longer than any recovery takes. It turns a hang into a failure that names its cause.
const GIVE_UP_MS = 120_000;

/** Fails unless `work` ends. */
export async function atLast<Result>(what: string, work: Promise<Result>): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const givenUp = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Waited in vain for ${what}`)), GIVE_UP_MS).unref();
  });
  return Promise.race([work, givenUp]).finally(() => clearTimeout(timer));
}

/** Tries again and again, until `attempt` gives something other than false. */
export function until<Result>(
  what: string,
  attempt: () => Promise<Result | false> | Result | false,
): Promise<Result> {
  async function poll(): Promise<Result> {
    for (;;) {
      const result = await attempt();
      if (result !== false) return result;
      await pause(POLL_MS, null, { ref: false });
    }
  }
  return atLast(what, poll());
}
