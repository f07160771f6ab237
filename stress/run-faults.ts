import { seededRandom } from "@isego/bench/workload/random";
import { onlyRow } from "@isego/database";
import { sql } from "drizzle-orm";
import { audit, type Breaches } from "./audit/audit";
import type { Fault } from "./faults/faults";
import { Figures } from "./figures";
import { Ledger } from "./load/ledger";
import { foundTown, passTime } from "./load/scenes";
import type { Town } from "./load/town";
import { withRig, type Rig } from "./rig/rig";
import { until } from "./rig/until";

const HOURS_BETWEEN_FAULTS = 6;
const WIND_DOWN_STEP_HOURS = 72;

interface Plan {
  seed: number;
  /** They strike in an order that the seed gives. */
  faults: Fault[];
  onStrike?: (fault: Fault, left: number) => void;
}

export interface Outcome {
  breaches: Breaches;
  figures: Figures;
  totals: Record<string, number>;
}

/** Lets time pass, with no load, until every case and Proposal is closed and every push is sent. */
async function windDown({ db, clock }: Rig): Promise<void> {
  await until("the jobs to finish", async () => {
    const { rows } = await db.execute<{ due: boolean }>(sql`
      select due_at <= ${clock.now()} as due from (
        select due_at from cases where closed_at is null
        union all select closes_at from proposals where state = 'open'
        union all select due_at from pushes
      ) work order by due_at limit 1`);
    if (rows[0]?.due === false) clock.setHoursAhead(clock.hoursAhead() + WIND_DOWN_STEP_HOURS);
    return rows.length === 0;
  });
}

async function addUp({ rig, ledger, leaverIds }: Town): Promise<Outcome["totals"]> {
  const pushed = rig.outside.received.push.map(({ data }) => data.notificationId);
  const { rows } = await rig.db.execute<Outcome["totals"]>(`select
    (select count(*)::int from members) as "Members",
    (select count(*)::int from cases) as "Cases",
    (select count(deadline)::int from cases) as "Juries",
    (select count(verdict)::int from cases) as "Verdicts",
    (select count(*)::int from notifications) as "Notifications"`);
  return {
    "Days on the clock": Math.round(rig.clock.hoursAhead() / 24),
    "Acknowledged writes": ledger.acknowledged,
    "Members deleted": leaverIds.length,
    ...onlyRow(rows),
    Pushes: pushed.length,
    "Pushes sent again": pushed.length - new Set(pushed).size,
  };
}

export function runFaults({ seed, faults, onStrike }: Plan): Promise<Outcome> {
  return withRig(async (rig) => {
    const town: Town = {
      rig,
      random: seededRandom(seed),
      ledger: new Ledger(),
      figures: new Figures(),
      members: [],
      leaverIds: [],
      written: [],
      spaceIds: [],
      proposalIds: [],
    };
    const shuffled = faults
      .map((fault) => ({ fault, lot: town.random.fraction() }))
      .sort((one, other) => one.lot - other.lot);

    await foundTown(town);
    for (const [index, { fault }] of shuffled.entries()) {
      onStrike?.(fault, faults.length - index - 1);
      await fault.strike(town);
      await passTime(town, HOURS_BETWEEN_FAULTS);
    }
    await windDown(rig);
    return { breaches: await audit(town), figures: town.figures, totals: await addUp(town) };
  });
}
