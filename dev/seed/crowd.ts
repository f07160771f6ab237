import assert from "node:assert/strict";
import { hash } from "node:crypto";
import type { Handle } from "./town/people";

/** People in an order that looks random, and is the same for an occasion at every seeding. */
export function shuffled(crowd: Handle[], occasion: string): Handle[] {
  return crowd
    .map((handle) => ({ handle, lot: hash("sha1", `${occasion} ${handle}`) }))
    .sort((one, other) => (one.lot < other.lot ? -1 : 1))
    .map(({ handle }) => handle);
}

/** Has each choice made by as many people as its count says, and by nobody twice. */
export function shareOut<Choice>(
  crowd: Handle[],
  choices: readonly Choice[],
  counts: number[],
): [Handle, Choice][] {
  const made = choices.flatMap((choice, index) => Array<Choice>(counts[index] ?? 0).fill(choice));
  return made.map((choice, index) => {
    const handle = crowd[index];
    assert(handle, "The town has too few people for these counts");
    return [handle, choice];
  });
}
