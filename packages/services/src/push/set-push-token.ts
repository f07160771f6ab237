import type { CheckedInput } from "@isego/contract";
import { advisoryLock, pushTokens, transaction } from "@isego/database";
import { and, eq, ne, or } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";

export async function setPushToken(
  { db, viewer: { id, sessionId } }: Call,
  { token }: CheckedInput<"setPushToken">,
): Promise<void> {
  const earlierOwner = and(eq(pushTokens.token, token), ne(pushTokens.sessionId, sessionId));
  const earlierToken = and(ne(pushTokens.token, token), eq(pushTokens.sessionId, sessionId));

  await transaction(db, async (tx) => {
    await lockMembers(tx, id);
    await advisoryLock(tx, `push token ${token}`);
    // Deleted and not handed over, so that the pushes queued for its earlier owner go with it.
    await tx.delete(pushTokens).where(or(earlierOwner, earlierToken));
    await tx.insert(pushTokens).values({ token, sessionId }).onConflictDoNothing();
  });
}
