import { caseStates, itemTypes, verdicts } from "@isego/contract";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { charterVersions } from "./charter-versions";
import { linkedMember } from "./members";

/** An article as one version of the charter words it. */
export const citation = () => ({
  charterVersionId: uuid()
    .notNull()
    .references(() => charterVersions.id),
  articleCode: text().notNull(),
});

export const cases = pgTable(
  "cases",
  {
    id: primaryId(),
    targetType: text({ enum: itemTypes }).notNull(),
    targetId: uuid().notNull(),
    authorId: linkedMember(),
    ...citation(),
    /** The texts on trial, which outlive the item's deletion. Emptied at the close. */
    copies: text().array().notNull(),
    state: text({ enum: caseStates }).notNull().default("drawing"),
    deadline: instant(),
    /** It has had its one round of replacements. */
    extended: boolean().notNull().default(false),
    verdict: text({ enum: verdicts }),
    authorStatement: text(),
    /** When its next step is due. Null once it is closed. */
    dueAt: instant(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex("cases_one_open")
      .on(table.targetId)
      .where(sql`closed_at is null`),
    index().on(table.targetId),
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.dueAt),
  ],
);
