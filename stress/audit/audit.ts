import type { Town } from "../load/town";
import { unsoundCases } from "./cases";
import { overrunLimits, wrongCounters } from "./counters";
import { findUnpushed, wrongNotifications } from "./notifications";
import { compareWithLedger } from "./writes";

/** For each promise, what breaks it. */
export type Breaches = Record<string, unknown[]>;

export async function audit({ rig, ledger, leaverIds }: Town): Promise<Breaches> {
  async function find(queries: string[]): Promise<unknown[]> {
    const results = await Promise.all(queries.map((query) => rig.db.execute(query)));
    return results.flatMap(({ rows }) => rows);
  }

  return {
    "Every acknowledged write exists exactly once": await compareWithLedger(
      rig.db,
      ledger,
      leaverIds,
    ),
    "Every counter equals a recount": await find(wrongCounters),
    "No daily limit was exceeded": await find(overrunLimits),
    "Every case has one jury and at most one verdict": await find(unsoundCases),
    "No notification is missing or doubled": await find(wrongNotifications),
    "No push is lost": await findUnpushed(rig),
    "No crash, no 500 and no failed job": rig.servers.flatMap((server) => server.surprises),
  };
}
