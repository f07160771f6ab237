import { Refusal } from "@isego/contract";
import { prepared, spaceMemberships, spaces, type Queryable } from "@isego/database";
import { eq } from "drizzle-orm";
import { existsIn, param } from "../core/sql";

const findMembership = prepared((db) =>
  db
    .select({
      joined: existsIn(
        spaceMemberships,
        eq(spaceMemberships.memberId, param.viewerId),
        eq(spaceMemberships.spaceId, spaces.id),
      ),
    })
    .from(spaces)
    .where(eq(spaces.id, param.id)),
);

export async function requireMembership(
  db: Queryable,
  viewerId: string,
  id: string,
): Promise<void> {
  const [space] = await findMembership(db, { viewerId, id });
  if (!space) throw new Refusal("not_found");
  if (!space.joined) throw new Refusal("membership_required");
}
