import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningMember } from "./members";

export const follows = pgTable(
  "follows",
  {
    followerId: owningMember(),
    followeeId: owningMember(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followerId, table.createdAt, table.followeeId),
    index().on(table.followeeId, table.createdAt, table.followerId),
    check("follows_another", sql`follower_id <> followee_id`),
  ],
);
