import { pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { charterVersions } from "./charter-versions";
import { owningMember } from "./members";

export const oaths = pgTable(
  "oaths",
  {
    id: primaryId(),
    memberId: owningMember(),
    charterVersionId: uuid()
      .notNull()
      .references(() => charterVersions.id),
    signedName: text().notNull(),
    signedAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.memberId, table.charterVersionId)],
);
