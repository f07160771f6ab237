import { verdicts } from "@isego/contract";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { cases } from "./cases";
import { linkedMember } from "./members";

/** A juror's place on a case, and their vote. */
export const jurySeats = pgTable(
  "jury_seats",
  {
    id: primaryId(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    jurorId: linkedMember(),
    drawnAt: instant().notNull(),
    replacedAt: instant(),
    verdict: text({ enum: verdicts }),
    castAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.caseId, table.jurorId),
    index().on(table.jurorId, table.drawnAt),
  ],
);
