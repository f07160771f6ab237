import {
  invalidInput,
  juryRules,
  Refusal,
  type caseRoutes,
  type reportRoutes,
} from "@isego/contract";
import type { Handlers } from "../call";
import { conductArticle } from "../charter";
import { add, find, inDays } from "../state";
import { itemView, pageOf } from "../views";

export const jury: Handlers<typeof reportRoutes & typeof caseRoutes> = {
  createReport(call, { targetType, targetId, articleCode, note }) {
    const { state, viewer } = call;
    const target = find([...state.posts, ...state.comments], targetId);
    const item = itemView(call, target);
    if (articleCode !== conductArticle.code) throw invalidInput({ articleCode: "not_citable" });
    if (item.reported) throw new Refusal("already_reported");
    return add(viewer.reports, {
      targetType,
      targetId,
      articleCode,
      note,
      item: { ...item, reported: true },
      postId: "postId" in target ? target.postId : target.id,
      articleTitle: conductArticle.title,
      stage: "waiting",
      lapsesAt: inDays(juryRules.reportDays),
      canReportAgain: false,
      caseId: null,
      deadline: null,
      closedAt: null,
      verdict: null,
      totals: null,
    });
  },
  listMyReports: ({ viewer }, page) => pageOf(viewer.reports, page),

  listMyCases: ({ viewer }, page) =>
    pageOf(
      viewer.cases.filter((one) => one.role === "author"),
      page,
    ),
  listJuryCases: ({ viewer }, page) =>
    pageOf(
      viewer.cases.filter((one) => one.role === "juror"),
      page,
    ),
  getCase: ({ viewer }, { id }) => find(viewer.cases, id),
  castVerdict({ viewer }, { id, verdict }) {
    const summons = find(
      viewer.cases.filter((one) => one.role === "juror"),
      id,
    );
    if (summons.myVote) throw new Refusal("already_voted");
    summons.myVote = verdict;
  },
  giveStatement({ viewer }, { id, text }) {
    const mine = find(
      viewer.cases.filter((one) => one.role === "author"),
      id,
    );
    if (!mine.canGiveStatement) throw new Refusal("already_stated");
    Object.assign(mine, { statement: text, canGiveStatement: false });
  },
};
