import { index, pgTable, primaryKey, smallint, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningMember } from "./members";
import { proposals } from "./proposals";

export const proposalVotes = pgTable(
  "proposal_votes",
  {
    proposalId: uuid()
      .notNull()
      .references(() => proposals.id),
    memberId: owningMember(),
    optionIndex: smallint().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.proposalId, table.memberId] }),
    index().on(table.memberId),
  ],
);
