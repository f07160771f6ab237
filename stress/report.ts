import { median } from "@isego/bench/load/median";
import { figure, section } from "@isego/bench/report/markdown";
import type { Timings } from "./figures";
import type { Outcome } from "./run-faults";

const BREACHES_SHOWN = 5;

const whole = (count: number): string => count.toLocaleString("en");

function timingSection(title: string, kind: string, timings: Timings): string {
  const rows = [...timings].map(([name, ms]) => [
    name,
    whole(ms.length),
    figure(median(ms)),
    figure(ms.reduce((longest, each) => Math.max(longest, each))),
  ]);
  return section(title, [kind, "Count", "Median ms", "Longest ms"], rows.sort());
}

export function writeReport(seed: number, { breaches, figures, totals }: Outcome): string {
  const promises = Object.entries(breaches);
  const shown = promises.flatMap(([promise, found]) =>
    found.slice(0, BREACHES_SHOWN).map((breach) => [promise, JSON.stringify(breach)]),
  );
  return [
    section(
      `Seed ${seed}`,
      ["What", "Count"],
      Object.entries(totals).map(([name, count]) => [name, whole(count)]),
    ),
    timingSection("Tries", "Outcome", figures.tries),
    timingSection("503 answers", "Way to the database", figures.unavailable),
    timingSection("From a fault's end until ready", "Fault", figures.recoveries),
    section(
      "Audit",
      ["Promise", "Breaches"],
      promises.map(([promise, found]) => [promise, whole(found.length)]),
    ),
    section("The first breaches", ["Promise", "Breach"], shown),
  ]
    .filter(Boolean)
    .join("\n\n");
}
