import { Refusal, type CheckedInput, type Page, type Proposal } from "@isego/contract";
import { prepared, proposals, proposalVotes } from "@isego/database";
import { and, eq, not, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { getSpace } from "../spaces";
import { authorOf } from "../standing";
import { isSilenced } from "../visibility";

/** Voting ends at the deadline, whether or not the job has yet announced the result. */
export function isOpenAt(now: Date | typeof param.now): SQL<boolean> {
  return sql`(${proposals.state} = 'open' and ${proposals.closesAt} > ${now})`;
}

const isViewersVote = and(
  eq(proposalVotes.proposalId, proposals.id),
  eq(proposalVotes.memberId, param.viewerId),
);

const proposalColumns = {
  id: proposals.id,
  spaceId: proposals.spaceId,
  author: authorOf(proposals.authorId),
  title: proposals.title,
  body: proposals.body,
  options: proposals.options,
  closesAt: proposals.closesAt,
  open: isOpenAt(param.now),
  myVote: sql<number | null>`(select option_index from ${proposalVotes} where ${isViewersVote})`,
  tally: proposals.tally,
  createdAt: proposals.createdAt,
};

const findProposal = prepared((db) =>
  db.select(proposalColumns).from(proposals).where(eq(proposals.id, param.id)),
);

const findNewest = prepared((db) =>
  newestOf(
    db.select(proposalColumns).from(proposals),
    proposals,
    eq(proposals.spaceId, param.id),
    not(isSilenced(proposals.authorId)),
  ),
);

type ProposalRow = Awaited<ReturnType<typeof findProposal>>[number];

function presentProposal({ open, ...row }: ProposalRow): Proposal {
  return {
    ...row,
    state: open ? "open" : "closed",
    tally: open && row.myVote === null ? null : row.tally,
    closesAt: row.closesAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getProposal(call: Call, { id }: { id: string }): Promise<Proposal> {
  const [row] = await findProposal(call.db, { ...seenBy(call), id });
  if (!row) throw new Refusal("not_found");
  return presentProposal(row);
}

export async function listProposals(
  call: Call,
  input: CheckedInput<"listProposals">,
): Promise<Page<Proposal>> {
  await getSpace(call, input);
  const page = await readPage(call, findNewest, input);
  return { ...page, items: page.items.map(presentProposal) };
}
