import { ceilings, Refusal } from "@isego/contract";
import { follows, members, onlyRow, transaction, type Transaction } from "@isego/database";
import { and, eq, sql } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { notify } from "../notifications/notify";
import { spendQuota } from "../quotas";
import { requireMember } from "./profiles";
import { requireNoBlock } from "./require-no-block";

interface Pair {
  followerId: string;
  followeeId: string;
}

/** Gives how many members the follower now follows. */
async function moveCounters(tx: Transaction, pair: Pair, by: 1 | -1): Promise<number> {
  await tx
    .update(members)
    .set({ followerCount: sql`${members.followerCount} + ${by}` })
    .where(eq(members.id, pair.followeeId));
  const follower = await tx
    .update(members)
    .set({ followingCount: sql`${members.followingCount} + ${by}` })
    .where(eq(members.id, pair.followerId))
    .returning({ followingCount: members.followingCount });
  return onlyRow(follower).followingCount;
}

export async function follow({ db, clock, viewer }: Call, { id }: { id: string }): Promise<void> {
  if (id === viewer.id) throw new Refusal("forbidden", {}, "You can't follow yourself.");
  const pair = { followerId: viewer.id, followeeId: id };
  const now = clock.now();

  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id, id);
    await requireMember(tx, id);
    await requireNoBlock(tx, viewer.id, [id]);

    const added = await tx
      .insert(follows)
      .values({ ...pair, createdAt: now })
      .onConflictDoNothing();
    if (added.rowCount === 0) return;

    const followingCount = await moveCounters(tx, pair, 1);
    if (followingCount > ceilings.following) {
      throw new Refusal("rate_limited", { limit: "following" });
    }
    await spendQuota(tx, "follows", viewer.id, now);
    await notify(tx, [id], { kind: "follow", actorId: viewer.id }, now);
  });
}

/** Hold both members' locks first. */
export async function endFollow(tx: Transaction, pair: Pair): Promise<void> {
  const removed = await tx
    .delete(follows)
    .where(and(eq(follows.followerId, pair.followerId), eq(follows.followeeId, pair.followeeId)));
  if (removed.rowCount === 1) await moveCounters(tx, pair, -1);
}

export async function unfollow({ db, viewer }: Call, { id }: { id: string }): Promise<void> {
  await transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id, id);
    await endFollow(tx, { followerId: viewer.id, followeeId: id });
  });
}
