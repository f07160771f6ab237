import type { CaseState, Verdict } from "@isego/contract";
import { tally, type Votes } from "./tally";
import { endOf } from "./timetable";

interface DueCase {
  state: CaseState;
  createdAt: Date;
  extended: boolean;
  votes: Votes;
}

/** A case that closes with no verdict is void. */
type Step = { kind: "draw" } | { kind: "replace" } | { kind: "close"; verdict: Verdict | null };

/** What becomes of an open case whose redraw or deadline has come. */
export function nextStep({ state, createdAt, extended, votes }: DueCase, now: Date): Step {
  if (state === "drawing") {
    return now < endOf.drawing(createdAt) ? { kind: "draw" } : { kind: "close", verdict: null };
  }
  if (votes.includes(null) && !extended) return { kind: "replace" };
  return { kind: "close", verdict: tally(votes) };
}
