import { juryRules, verdicts, type Totals, type Verdict } from "@isego/contract";

/** One for each sitting juror. Null stands for a vote that hasn't been cast. */
export type Votes = readonly (Verdict | null)[];

export function countVotes(votes: Votes): Totals {
  const totals = { no_breach: 0, hide: 0, warning: 0, suspend7: 0 };
  for (const vote of votes) if (vote) totals[vote] += 1;
  return totals;
}

/** The verdict of at least 3 of the 5, or else the least severe one cast. Null if nobody voted. */
export function tally(votes: Votes): Verdict | null {
  const totals = countVotes(votes);
  const ofMajority = verdicts.find((verdict) => totals[verdict] >= juryRules.majority);
  const leastSevereCast = verdicts.find((verdict) => totals[verdict] > 0);
  return ofMajority ?? leastSevereCast ?? null;
}
