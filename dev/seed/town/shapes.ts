import type { Handle } from "./people";

// Times are in hours before the moment of seeding. In a text, `@{noor}` is a mention.

export const days = (count: number, hours = 0): number => count * 24 + hours;
export const minutes = (count: number): number => count / 60;

/** Names a post or comment that a dispute is about. */
export type Label = "insult" | "broadside" | "advert" | "sarcasm";

export interface TownComment {
  by: Handle;
  text: string;
  replies: TownComment[];
  label?: Label;
}

export function say(by: Handle, text: string, ...replies: TownComment[]): TownComment {
  return { by, text, replies };
}

export interface TownPost {
  by: Handle;
  ago: number;
  text: string;
  /** What it said before its author edited it. */
  firstDraft?: string;
  reactions: [agree: number, disagree: number, insightful: number, thanks: number];
  thread?: TownComment[];
  savedBy?: Handle;
  label?: Label;
}

export interface TownProposal {
  by: Handle;
  ago: number;
  openFor: number;
  title: string;
  body: string;
  /** Each option with the votes that it gets. */
  votes: Record<string, number>;
}

export interface TownSpace {
  name: string;
  description: string;
  organiser: Handle;
  posts: TownPost[];
  proposals: TownProposal[];
}
