import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes } from "../route";
import { id, instant, memberText, pageOf, pageQuery } from "../shapes";

export const caseStates = ["drawing", "deliberating", "decided", "void"] as const;

/** From least to most severe. */
export const verdicts = ["no_breach", "hide", "warning", "suspend7"] as const;
export type Verdict = (typeof verdicts)[number];

const juryCase = z
  .object({
    id,
    state: z.enum(caseStates),
    articleCode: z.string(),
    deadline: instant.nullable(),
    verdict: z.enum(verdicts).nullable(),
  })
  .meta({ id: "Case" });
export type Case = z.infer<typeof juryCase>;

const caseList = {
  method: "get",
  access: "sworn",
  query: pageQuery,
  response: pageOf(juryCase),
} as const;

export const caseRoutes = defineRoutes({
  listMyCases: { ...caseList, path: "/me/cases", summary: "Cases about what the caller wrote" },
  listJuryCases: { ...caseList, path: "/jury/cases", summary: "Open cases that the caller judges" },
  getCase: {
    method: "get",
    path: "/cases/:id",
    summary: "One case, for its author or a juror",
    access: "sworn",
    response: juryCase,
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
