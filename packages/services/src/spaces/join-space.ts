import { ceilings, Refusal } from "@isego/contract";
import { spaceMemberships, spaces, transaction, type Transaction } from "@isego/database";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";

async function moveMemberCounts(tx: Transaction, spaceIds: string[], by: 1 | -1): Promise<void> {
  await tx
    .update(spaces)
    .set({ memberCount: sql`${spaces.memberCount} + ${by}` })
    .where(inArray(spaces.id, spaceIds));
}

/** Hold the member's lock first. The foreign key refuses a Space that isn't there. */
export async function addMembership(
  tx: Transaction,
  membership: typeof spaceMemberships.$inferInsert,
): Promise<void> {
  const added = await tx.insert(spaceMemberships).values(membership).onConflictDoNothing();
  if (added.rowCount === 0) return;

  const joined = await tx.$count(
    spaceMemberships,
    eq(spaceMemberships.memberId, membership.memberId),
  );
  if (joined > ceilings.spacesJoined) throw new Refusal("rate_limited", { limit: "spacesJoined" });
  await moveMemberCounts(tx, [membership.spaceId], 1);
}

/** Of one Space, or else of all. Hold the member's lock first. */
export async function endMemberships(
  tx: Transaction,
  memberId: string,
  spaceId?: string,
): Promise<void> {
  const ended = await tx
    .delete(spaceMemberships)
    .where(
      and(
        eq(spaceMemberships.memberId, memberId),
        spaceId ? eq(spaceMemberships.spaceId, spaceId) : undefined,
      ),
    )
    .returning();
  const spaceIds = ended.map((membership) => membership.spaceId);
  await moveMemberCounts(tx, spaceIds, -1);
}

export async function joinSpace(
  { db, clock, viewer }: Call,
  { id }: { id: string },
): Promise<void> {
  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    await addMembership(tx, { memberId: viewer.id, spaceId: id, createdAt: clock.now() });
  });
}

export async function leaveSpace({ db, viewer }: Call, { id }: { id: string }): Promise<void> {
  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    await endMemberships(tx, viewer.id, id);
  });
}
