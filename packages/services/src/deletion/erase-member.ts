import { accounts, members, onlyRow, quotaUses, type Transaction } from "@isego/database";
import { eq } from "drizzle-orm";
import { forgetAddress } from "../auth";
import { eraseReportedCopies, withdrawFromCases } from "../cases";
import { eraseCommentsOf } from "../comments";
import { erasePostsOf, uncountReactionsOf } from "../posts";
import { uncountOpenVotes } from "../proposals";
import { endMemberships } from "../spaces";
import { lockWithFollows, uncountFollows } from "./uncount-follows";

interface Erasure {
  memberId: string;
  eraseContent: boolean;
}

/** Puts the counters right, then deletes the account. Each table's foreign key does the rest. */
export async function eraseMember(
  tx: Transaction,
  { memberId, eraseContent }: Erasure,
  now: Date,
): Promise<void> {
  await lockWithFollows(tx, memberId);
  await uncountFollows(tx, memberId);
  await uncountReactionsOf(tx, memberId);
  await uncountOpenVotes(tx, memberId, now);
  await endMemberships(tx, memberId);

  if (eraseContent) {
    await erasePostsOf(tx, memberId);
    await eraseCommentsOf(tx, memberId);
    await eraseReportedCopies(tx, memberId);
  }
  await withdrawFromCases(tx, memberId);

  const authId = tx.select({ id: members.authId }).from(members).where(eq(members.id, memberId));
  const deleted = await tx.delete(accounts).where(eq(accounts.id, authId)).returning();

  // These rows have no foreign key.
  await forgetAddress(tx, onlyRow(deleted).email);
  await tx.delete(quotaUses).where(eq(quotaUses.subject, memberId));
}
