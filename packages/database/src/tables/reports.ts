import { itemTypes } from "@isego/contract";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { cases, citation } from "./cases";
import { linkedMember } from "./members";

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    reporterId: linkedMember(),
    targetType: text({ enum: itemTypes }).notNull(),
    targetId: uuid().notNull(),
    ...citation(),
    /** Emptied once its reporter is deleted and its case is closed. */
    note: text().notNull(),
    caseId: uuid().references(() => cases.id),
    idempotencyKey: text(),
    createdAt: instant().notNull(),
    /** When it stops counting: at its lapse, or when its case closed. Null while the case is open. */
    liveUntil: instant(),
  },
  (table) => [
    uniqueIndex().on(table.reporterId, table.idempotencyKey),
    index().on(table.reporterId, table.createdAt, table.id),
    index().on(table.targetId),
    index().on(table.caseId),
  ],
);
