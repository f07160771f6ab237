import { z } from "zod";
import { textRules } from "../limits";
import { defineRoutes, listOf } from "../route";
import { id, instant, item, itemTypes, memberText } from "../shapes";
import { caseProgress, caseStates } from "./cases";

const reportStages = ["waiting", ...caseStates, "lapsed"] as const;
export type ReportStage = (typeof reportStages)[number];

const report = caseProgress
  .extend({
    id,
    targetType: z.enum(itemTypes),
    targetId: id,
    /** The item as the reporter may see it now, or its placeholder. */
    item,
    /** The post to open: the item itself, or the one that the comment is under. */
    postId: id,
    articleCode: z.string(),
    /** As it was worded when cited, in the caller's language. */
    articleTitle: z.string(),
    note: z.string(),
    stage: z.enum(reportStages),
    /** When it lapses, or lapsed. Null once it is part of a case. */
    lapsesAt: instant.nullable(),
    /** The case that a `verdict` notification names. A reporter can't open it. */
    caseId: id.nullable(),
    /** The caller has no live report on the item, and it holds text that no jury has judged. */
    canReportAgain: z.boolean(),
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
    ...listOf(report),
    path: "/me/reports",
    summary: "The caller's reports and how far each has come",
  },
});
