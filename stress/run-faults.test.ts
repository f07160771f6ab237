import { expect, it } from "vitest";
import { harmBoth, harmOne, stallOutside } from "./faults/faults";
import { runFaults } from "./run-faults";

it(
  "loses and doubles nothing through kills, outages and stalls",
  { timeout: 600_000 },
  async () => {
    const { breaches, totals } = await runFaults({
      seed: 1,
      faults: [
        harmOne("kill", "at a commit"),
        harmOne("kill", "in mid-draw"),
        harmOne("kill", "in mid-verdict"),
        harmOne("silence", "in mid-deletion"),
        harmBoth("cut"),
        stallOutside,
      ],
    });

    for (const [promise, found] of Object.entries(breaches))
      expect.soft(found, promise).toEqual([]);
    expect(totals.Verdicts).toBeGreaterThan(0);
  },
);
