import { notificationKinds } from "@isego/contract";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { cases } from "./cases";
import { comments } from "./comments";
import { members, owningMember } from "./members";
import { posts } from "./posts";
import { proposals } from "./proposals";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    recipientId: owningMember(),
    kind: text({ enum: notificationKinds }).notNull(),
    /** Names the event, so that it reaches each member once. */
    eventKey: text().notNull(),
    actorId: uuid().references(() => members.id, { onDelete: "cascade" }),
    postId: uuid().references(() => posts.id),
    commentId: uuid().references(() => comments.id),
    caseId: uuid().references(() => cases.id),
    proposalId: uuid().references(() => proposals.id),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.recipientId, table.eventKey),
    index().on(table.recipientId, table.createdAt, table.id),
    index("notifications_unread")
      .on(table.recipientId, table.createdAt, table.id)
      .where(sql`read_at is null`),
    index().on(table.actorId),
  ],
);
