import { follows, members, type Transaction } from "@isego/database";
import { and, eq, sql } from "drizzle-orm";

/** Like `lockMembers` for a member and all who share a follow with them, however many those are. */
export async function lockWithFollows(tx: Transaction, memberId: string): Promise<void> {
  await tx.execute(sql`
    select from members
    where id in (
      select ${memberId}::uuid
      union select followee_id from follows where follower_id = ${memberId}
      union select follower_id from follows where followee_id = ${memberId})
    order by id for no key update`);
}

/** For a member about to be deleted, whose follows go with them. */
export async function uncountFollows(tx: Transaction, memberId: string): Promise<void> {
  await tx
    .update(members)
    .set({ followerCount: sql`${members.followerCount} - 1` })
    .from(follows)
    .where(and(eq(follows.followerId, memberId), eq(follows.followeeId, members.id)));
  await tx
    .update(members)
    .set({ followingCount: sql`${members.followingCount} - 1` })
    .from(follows)
    .where(and(eq(follows.followeeId, memberId), eq(follows.followerId, members.id)));
}
