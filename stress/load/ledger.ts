import { LateRefusal, unlessRefused } from "./retrying-client";

/** Null says that there is no such row. */
export type Value = string | null;

/** What the servers have told the clients, as named facts such as "A's reaction to B is agree". */
export class Ledger {
  private readonly possible = new Map<string, Value[]>();
  private readonly underWay = new Set<string>();
  acknowledged = 0;

  names(): string[] {
    return [...this.possible.keys()];
  }

  /** Just one, unless a write lost its answer and its retry was refused. */
  valuesOf(name: string): Value[] {
    return this.possible.get(name) ?? [null];
  }

  /** Makes a write that should give a fact this value. Two at once would have no known order. */
  async write<Answer>(
    name: string,
    value: Value,
    call: () => Promise<Answer>,
  ): Promise<Answer | undefined> {
    if (this.underWay.has(name)) return undefined;
    this.underWay.add(name);
    try {
      const answer = await call();
      this.possible.set(name, [value]);
      this.acknowledged += 1;
      return answer;
    } catch (error) {
      if (error instanceof LateRefusal) this.possible.set(name, [...this.valuesOf(name), value]);
      return unlessRefused(error);
    } finally {
      this.underWay.delete(name);
    }
  }
}
