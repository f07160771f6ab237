import { sql } from "drizzle-orm";
import { index, pgTable, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { counter, instant, itemColumns } from "../columns";
import { linkedMember } from "./members";
import { spaces } from "./spaces";

const live = sql`state in ('visible', 'under_review')`;

export const posts = pgTable(
  "posts",
  {
    ...itemColumns(),
    authorId: linkedMember(),
    spaceId: uuid().references(() => spaces.id),
    agreeCount: counter(),
    disagreeCount: counter(),
    insightfulCount: counter(),
    thanksCount: counter(),
    commentCount: counter(),
    editedAt: instant(),
  },
  (table) => [
    uniqueIndex()
      .on(table.authorId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    // The columns after the id are those that lists filter by, so they pick from an index alone.
    index("posts_newest")
      .on(table.createdAt, table.id, table.authorId, table.spaceId, table.state)
      .where(live),
    index("posts_by_author").on(table.authorId, table.createdAt, table.id, table.state),
    index("posts_by_space")
      .on(table.spaceId, table.createdAt, table.id, table.authorId, table.state)
      .where(sql`space_id is not null and ${live}`),
  ],
);

export const parentPost = () =>
  uuid()
    .notNull()
    .references(() => posts.id);
