import { Refusal, type Space } from "@isego/contract";
import { prepared, spaceMemberships, spaces, type Queryable } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { existsIn, param, seenBy } from "../core/sql";
import { authorOf } from "../standing";

/** Select these from `spaces`, and hand each row to `presentSpace`. */
export const spaceColumns = {
  id: spaces.id,
  name: spaces.name,
  description: spaces.description,
  organiser: authorOf(spaces.creatorId),
  memberCount: spaces.memberCount,
  joined: existsIn(
    spaceMemberships,
    eq(spaceMemberships.memberId, param.viewerId),
    eq(spaceMemberships.spaceId, spaces.id),
  ),
  createdAt: spaces.createdAt,
};

export function presentSpace(row: Omit<Space, "createdAt"> & { createdAt: Date }): Space {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

const isAskedFor = eq(spaces.id, param.id);
const findSpace = prepared((db) => db.select(spaceColumns).from(spaces).where(isAskedFor));
const findJoined = prepared((db) =>
  db.select({ joined: spaceColumns.joined }).from(spaces).where(isAskedFor),
);

export async function getSpace(call: Call, { id }: { id: string }): Promise<Space> {
  const [row] = await findSpace(call.db, { ...seenBy(call), id });
  if (!row) throw new Refusal("not_found");
  return presentSpace(row);
}

/** Posting or proposing in a Space is for those who joined it. */
export async function requireMembership(
  db: Queryable,
  viewerId: string,
  spaceId: string,
): Promise<void> {
  const [space] = await findJoined(db, { viewerId, id: spaceId });
  if (!space) throw new Refusal("not_found");
  if (!space.joined) throw new Refusal("membership_required");
}
