import { type QuotaName } from "@isego/contract";
import { bigint, index, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";

/** One use of a rolling allowance. It outlives what it paid for, so deleting refunds nothing. */
export const quotaUses = pgTable(
  "quota_uses",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    /** A member's id, or the hash of an email or network address. */
    subject: text().notNull(),
    quota: text().$type<QuotaName>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.subject, table.quota, table.expiresAt), index().on(table.expiresAt)],
);
