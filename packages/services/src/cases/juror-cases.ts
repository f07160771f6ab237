import type { JurorCase, Page, PageQuery, Verdict } from "@isego/contract";
import { cases, jurySeats, prepared, type Statement } from "@isego/database";
import { eq, isNull, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param } from "../core/sql";
import { caseColumns, presentBasics, type ReadCase } from "./case-basics";
import { sitsOn } from "./case-row";
import { readEvidence } from "./read-evidence";

interface JurorRow extends ReadCase {
  myVote: Verdict | null;
}

const judgedCases = (which: SQL): Statement<JurorRow[]> =>
  prepared((db) =>
    newestOf(
      db
        .select({ ...caseColumns, myVote: jurySeats.verdict })
        .from(cases)
        .innerJoin(jurySeats, sitsOn(cases.id)),
      cases,
      eq(jurySeats.jurorId, param.viewerId),
      which,
    ),
  );

const findOpenPage = judgedCases(isNull(cases.closedAt));
const findOne = judgedCases(eq(cases.id, param.id));

async function present(call: Call, row: JurorRow): Promise<JurorCase> {
  const evidence = await readEvidence(call, row);
  return { ...presentBasics(row), ...evidence, role: "juror", myVote: row.myVote };
}

export async function listJuryCases(call: Call, query: PageQuery): Promise<Page<JurorCase>> {
  const page = await readPage(call, findOpenPage, query);
  return { ...page, items: await Promise.all(page.items.map((row) => present(call, row))) };
}

export async function findJurorCase(call: Call, id: string): Promise<JurorCase | undefined> {
  const [row] = (await readPage(call, findOne, { id, limit: 1 })).items;
  return row && present(call, row);
}
