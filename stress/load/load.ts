import { times } from "@isego/dev/testing/times";
import { judge, report } from "./judging";
import { changeFollow, changeMembership, foundSpace, propose, vote } from "./organising";
import { unlessRefused } from "./retrying-client";
import type { Action, Town } from "./town";
import { comment, edit, post, react, read, withdraw } from "./writing";

const CLIENTS = 8;

const shares: [Action, percent: number][] = [
  [react, 20],
  [comment, 18],
  [judge, 14],
  [post, 8],
  [changeFollow, 8],
  [vote, 8],
  [read, 6],
  [report, 5],
  [edit, 4],
  [changeMembership, 4],
  [withdraw, 3],
  [foundSpace, 1],
  [propose, 1],
];
const actions = shares.flatMap(([action, percent]) => Array<Action>(percent).fill(action));

/** Keeps the clients busy for as long as `work` takes, and until each has its last answer. */
export async function underLoad(town: Town, work: Promise<unknown>): Promise<void> {
  const { random, members } = town;
  let working = true;

  await Promise.all([
    work.finally(() => (working = false)),
    times(CLIENTS, async () => {
      while (working) await random.pick(actions)(town, random.pick(members)).catch(unlessRefused);
    }),
  ]);
}
