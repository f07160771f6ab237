/** Durations in milliseconds, under the name of what took so long. */
export class Timings extends Map<string, number[]> {
  /** `startedAt` is a reading of `performance.now()`. */
  note(name: string, startedAt: number): void {
    const durations = this.get(name) ?? [];
    durations.push(performance.now() - startedAt);
    this.set(name, durations);
  }
}

export class Figures {
  /** Every try of a call, by its outcome: `done`, `no answer`, or a refusal's code. */
  readonly tries = new Timings();
  /** Tries that got a 503, by the state of their process's way to the database. */
  readonly unavailable = new Timings();
  /** From the end of a fault until its process is ready again, by the fault's harm. */
  readonly recoveries = new Timings();
}
