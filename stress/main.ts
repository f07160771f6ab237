import { parseArgs } from "node:util";
import { progress } from "@isego/bench/progress";
import { z } from "zod";
import { harmBoth, harmOne, stallOutside, type Fault } from "./faults/faults";
import { writeReport } from "./report";
import { runFaults } from "./run-faults";

const plan: [Fault, times: number][] = [
  [harmOne("kill", "at a commit"), 12],
  [harmOne("kill", "in mid-write"), 8],
  [harmOne("kill", "in mid-draw"), 10],
  [harmOne("kill", "in mid-verdict"), 10],
  [harmOne("kill", "in mid-deletion"), 3],
  [harmOne("kill", "in mid-push"), 3],
  [harmBoth("kill"), 2],
  [harmOne("cut", "at a commit"), 3],
  [harmOne("cut", "in mid-draw"), 1],
  [harmOne("cut", "in mid-verdict"), 1],
  [harmBoth("cut"), 2],
  [harmOne("silence", "at a commit"), 1],
  [harmOne("silence", "in mid-draw"), 1],
  [harmOne("silence", "in mid-verdict"), 1],
  [harmOne("silence", "in mid-deletion"), 1],
  [harmBoth("silence"), 2],
  [stallOutside, 3],
];

function readSeed(): number {
  const { values } = parseArgs({ options: { seed: { type: "string" } }, strict: false });
  const given = z
    .strictObject({ seed: z.coerce.number().int().default(1) })
    .safeParse({ ...values });
  if (given.success) return given.data.seed;
  console.error("The only option is a whole number: npm run stress -- --seed 2");
  process.exit(1);
}

const seed = readSeed();
const outcome = await runFaults({
  seed,
  faults: plan.flatMap(([fault, times]) => Array<Fault>(times).fill(fault)),
  onStrike: ({ name }, left) => progress(`${name} (${left} to go)`),
});
progress("Done");
console.log(writeReport(seed, outcome));
process.exitCode = Object.values(outcome.breaches).flat().length > 0 ? 1 : 0;
