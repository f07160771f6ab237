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

/** Refuses contact across a block. A null stands for a deleted member, who blocks nobody. */
export async function requireNoBlock(
  db: Queryable,
  viewerId: string,
  otherIds: (string | null)[],
): Promise<void> {
  const ids = otherIds.filter((id) => id !== null && id !== viewerId);
  if (ids.length === 0) return;
  const [blocked] = await findBlocked(db, { viewerId, ids });
  if (blocked) throw new Refusal("blocked");
}
