import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningMember } from "./members";
import { spaces } from "./spaces";

/** The organiser is the Space's creator, so no role is stored here. */
export const spaceMemberships = pgTable(
  "space_memberships",
  {
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    memberId: owningMember(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.spaceId] }),
    index().on(table.spaceId, table.createdAt, table.memberId),
  ],
);
