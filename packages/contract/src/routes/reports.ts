import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes } from "../route";
import { id, instant, itemTypes, memberText, pageOf, pageQuery } from "../shapes";
import { caseStates, verdicts } from "./cases";

const report = z
  .object({
    id,
    targetType: z.enum(itemTypes),
    targetId: id,
    articleCode: z.string(),
    note: z.string(),
    stage: z.enum(["waiting", ...caseStates, "lapsed"]),
    verdict: z.enum(verdicts).nullable(),
    createdAt: instant,
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof report>;

export const reportRoutes = defineRoutes({
  createReport: {
    method: "post",
    path: "/reports",
    summary: "Report a post or comment under a conduct article",
    access: "goodStanding",
    body: z.object({
      targetType: z.enum(itemTypes),
      targetId: id,
      articleCode: z.string().trim().toUpperCase().max(20),
      note: memberText(textRules.reportNote),
    }),
    idempotent: true,
    status: 201,
    response: report,
  },
  listMyReports: {
    method: "get",
    path: "/me/reports",
    summary: "The caller's reports and how far each has come",
    access: "sworn",
    query: pageQuery,
    response: pageOf(report),
  },
});
