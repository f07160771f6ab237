import type { Verdict } from "@isego/contract";
import type { Handle } from "./people";
import { days, type Label } from "./shapes";

export interface Dispute {
  about: Label;
  ago: number;
  articleCode: string;
  /** Three of them open a case. */
  reports: [by: Handle, note: string][];
  statement?: string;
  /** Cast by whomever the lot picks, except Teo, who is left the deciding vote. */
  verdicts?: Verdict[];
}

export const disputes: Dispute[] = [
  {
    about: "sarcasm",
    ago: days(11),
    articleCode: "C1",
    reports: [["noor", "This seems to call her dishonest instead of answering her."]],
  },
  {
    about: "insult",
    ago: days(9),
    articleCode: "C1",
    reports: [
      ["noor", "Calls another member an idiot and tells her to be quiet."],
      ["teo", "Name-calling, with nothing about the argument itself."],
      ["idris", "It goes after her for being young, not for what she said."],
    ],
    statement:
      "I had had a bad week at work and took it out on her. I still think the idea is daft, but she isn't.",
    verdicts: ["hide", "hide", "hide", "warning", "no_breach"],
  },
  {
    about: "advert",
    ago: days(1, 20),
    articleCode: "C6",
    reports: [["noor", "An advertisement that nobody asked for."]],
  },
  {
    about: "broadside",
    ago: 4,
    articleCode: "C3",
    reports: [
      ["joy", "“I will make sure they regret it” reads like a threat to me."],
      ["fern", "It promises to get back at the people who support the plan."],
      ["noor", "It may only mean the election, but the volunteers who did the count are uneasy."],
    ],
    verdicts: ["no_breach", "no_breach", "warning", "warning"],
  },
];
