import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes, listOf } from "../route";
import { count, id, instant, itemTypes, memberText } from "../shapes";
import { article } from "./charter";

/** A day here is 24 hours, whatever the calendar does. */
export const juryRules = {
  /** Distinct reporters who open a case, and the days that a report waits for the others. */
  reporters: 3,
  reportDays: 7,
  jurors: 5,
  majority: 3,
  /** Days from being drawn in which a member isn't drawn again. */
  restDays: 14,
  /** Hours between tries at a draw, and the days after which a case without a jury is void. */
  redrawHours: 6,
  drawingDays: 7,
  deliberationHours: 48,
  extensionHours: 24,
  suspensionDays: 7,
} as const;

export const caseStates = ["drawing", "deliberating", "decided", "void"] as const;
export type CaseState = (typeof caseStates)[number];

/** From least to most severe. */
export const verdicts = ["no_breach", "hide", "warning", "suspend7"] as const;
export type Verdict = (typeof verdicts)[number];

const totals = z.record(z.enum(verdicts), count);
export type Totals = z.infer<typeof totals>;

/** How far a case has come: the same for its author, its reporters and its jurors. */
export const caseProgress = z.object({
  /** Null until a jury is drawn. */
  deadline: instant.nullable(),
  closedAt: instant.nullable(),
  /** Both are null until the case is decided, and stay so if it is void. */
  verdict: z.enum(verdicts).nullable(),
  totals: totals.nullable(),
});
export type CaseProgress = z.infer<typeof caseProgress>;

// Every text in a case is plain, to be shown as it comes: a mention arrives as `@•••`.
const caseBasics = caseProgress.extend({
  id,
  state: z.enum(caseStates),
  targetType: z.enum(itemTypes),
  articleCode: z.string(),
  /** As it was worded when cited, in the caller's language. */
  article,
  /** The reported text, then its earlier versions. Empty after a deletion with `eraseContent`. */
  versions: z.array(z.string()),
  statement: z.string().nullable(),
});

/** From the close on, `versions`, `statement`, `notes` and `textAbove` are empty. */
const jurorCase = caseBasics
  .extend({
    role: z.literal("juror"),
    notes: z.array(z.string()),
    /** For a comment: the post, then the comments that lead to it. Null if deleted or hidden. */
    textAbove: z.array(z.string().nullable()),
    myVote: z.enum(verdicts).nullable(),
  })
  .meta({ id: "JurorCase" });
export type JurorCase = z.infer<typeof jurorCase>;

/** From the close on, `versions` is empty if the item is deleted. */
const authorCase = caseBasics
  .extend({
    role: z.literal("author"),
    targetId: id,
    /** The post to open: the item itself, or the one that the comment is under. */
    postId: id,
    canGiveStatement: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: "AuthorCase" });
export type AuthorCase = z.infer<typeof authorCase>;

export type Case = JurorCase | AuthorCase;

export const caseRoutes = defineRoutes({
  listMyCases: {
    ...listOf(authorCase),
    path: "/me/cases",
    summary: "Cases about what the caller wrote",
  },
  listJuryCases: {
    ...listOf(jurorCase),
    path: "/jury/cases",
    summary: "Open cases that the caller judges",
  },
  getCase: {
    method: "get",
    path: "/cases/:id",
    summary: "One case, for its author or a juror",
    access: "sworn",
    response: z.discriminatedUnion("role", [jurorCase, authorCase]),
  },
  castVerdict: {
    method: "post",
    path: "/cases/:id/vote",
    summary: "Cast a juror's one vote",
    access: "citizen",
    body: z.object({ verdict: z.enum(verdicts) }),
  },
  giveStatement: {
    method: "post",
    path: "/cases/:id/statement",
    summary: "Give the author's one statement",
    access: "sworn",
    body: z.object({ text: memberText(textRules.statement) }),
  },
});
