import { Refusal } from "@isego/contract";
import { members, prepared, type Queryable } from "@isego/database";
import { and } from "drizzle-orm";
import { isAnyOf } from "../core/sql";
import { isBlockBetween } from "../visibility";

const findBlocked = prepared((db) =>
  db
    .select({ id: members.id })
    .from(members)
    .where(and(isAnyOf(members.id), isBlockBetween(members.id)))
    .limit(1),
);

/** Refuses contact across a block. */
export async function requireNoBlock(
  db: Queryable,
  viewerId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const [blocked] = await findBlocked(db, { viewerId, ids });
  if (blocked) throw new Refusal("blocked");
}
