import { setTimeout as pause } from "node:timers/promises";

const POLL_MS = 50;
// Far longer than any recovery takes. It turns a hang into a failure that names its cause.
const GIVE_UP_MS = 120_000;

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

  return new Promise((resolve, reject) => {
    const giveUp = setTimeout(
      () => reject(new Error(`Waited in vain for ${what}`)),
      GIVE_UP_MS,
    ).unref();
    void poll()
      .then(resolve, reject)
      .finally(() => clearTimeout(giveUp));
  });
}
