import { itemTypes } from "@isego/contract";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { cases } from "./cases";
import { linkedMember } from "./members";

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    reporterId: linkedMember(),
    targetType: text({ enum: itemTypes }).notNull(),
    targetId: uuid().notNull(),
    articleCode: text().notNull(),
    note: text().notNull(),
    /** The reported text, then its earlier versions. */
    copies: text().array().notNull(),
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
