import { verdicts, type Verdict } from "@isego/contract";
import { describe, expect, it } from "vitest";
import { countVotes, tally } from "./tally";

function everyBallot(seats: number): (Verdict | null)[][] {
  if (seats === 0) return [[]];
  return everyBallot(seats - 1).flatMap((rest) =>
    [null, ...verdicts].map((vote) => [vote, ...rest]),
  );
}

describe("the tally", () => {
  it.each<[Verdict[], Verdict | null]>([
    [["hide", "hide", "hide", "warning", "no_breach"], "hide"],
    [["warning", "warning", "hide", "hide", "suspend7"], "hide"],
    [["suspend7", "suspend7", "suspend7", "no_breach", "no_breach"], "suspend7"],
    [["suspend7", "suspend7", "warning", "warning", "no_breach"], "no_breach"],
    [["suspend7", "suspend7", "warning"], "warning"],
    [["suspend7"], "suspend7"],
    [[], null],
  ])("of %j is %s", (votes, verdict) => {
    expect(tally(votes)).toBe(verdict);
  });

  it("holds for every way in which five jurors can vote or stay away", () => {
    const severity = { no_breach: 0, hide: 1, warning: 2, suspend7: 3 };
    const ballots = everyBallot(5);
    expect(ballots).toHaveLength(5 ** 5);

    for (const ballot of ballots) {
      const cast = ballot.filter((vote) => vote !== null).sort((a, b) => severity[a] - severity[b]);
      const threeAlike = cast.find((vote, place) => cast[place + 2] === vote);
      expect(tally(ballot)).toBe(threeAlike ?? cast[0] ?? null);

      const totals = countVotes(ballot);
      expect(verdicts.flatMap((verdict) => Array(totals[verdict]).fill(verdict))).toEqual(cast);
    }
  });
});
