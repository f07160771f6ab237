import type { JurorCase, Page, PageQuery, Verdict } from "@isego/contract";
import { cases, jurySeats, prepared, type Statement } from "@isego/database";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { caseColumns, presentBasics, type ReadCase } from "./case-basics";
import { sitsOn } from "./case-row";
import { readEvidence } from "./read-evidence";

interface JurorRow extends ReadCase {
  myVote: Verdict | null;
}

const judgedCases = (...which: SQL[]): Statement<JurorRow[]> =>
  prepared((db) =>
    db
      .select({ ...caseColumns, myVote: jurySeats.verdict })
      .from(cases)
      .innerJoin(jurySeats, sitsOn(cases.id))
      .where(and(eq(jurySeats.jurorId, param.viewerId), ...which))
      .orderBy(newestFirst.orderBy(cases.createdAt, cases.id))
      .limit(newestFirst.limit),
  );

const findOpenPage = judgedCases(
  isNull(cases.closedAt),
  newestFirst.where(cases.createdAt, cases.id),
);
const findOne = judgedCases(eq(cases.id, param.id));

async function present(call: Call, row: JurorRow): Promise<JurorCase> {
  const evidence = await readEvidence(call, row);
  return { ...presentBasics(row), ...evidence, role: "juror", myVote: row.myVote };
}

export async function listJuryCases(call: Call, query: PageQuery): Promise<Page<JurorCase>> {
  const rows = await findOpenPage(call.db, { ...seenBy(call), ...newestFirst.values(query) });
  const page = toPage(rows, query.limit, newestFirst.position);
  return { ...page, items: await Promise.all(page.items.map((row) => present(call, row))) };
}

export async function findJurorCase(call: Call, id: string): Promise<JurorCase | undefined> {
  const [row] = await findOne(call.db, { ...seenBy(call), id, rowLimit: 1 });
  return row && present(call, row);
}
