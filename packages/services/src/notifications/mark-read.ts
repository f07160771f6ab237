import { Refusal, type CheckedInput } from "@isego/contract";
import { notifications, transaction } from "@isego/database";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Call } from "../core";

/** Also takes a notification that is no longer shown: it may have gone since the app listed it. */
export async function markRead(
  { db, clock, viewer }: Call,
  { id, andOlder }: CheckedInput<"markRead">,
): Promise<void> {
  const isOwn = eq(notifications.recipientId, viewer.id);
  const isNamed = eq(notifications.id, id);

  await transaction(db, async (tx) => {
    const [named] = await tx
      .select({ createdAt: notifications.createdAt })
      .from(notifications)
      .where(and(isOwn, isNamed));
    if (!named) throw new Refusal("not_found");

    const isNoNewer = sql`(${notifications.createdAt}, ${notifications.id}) <= (${named.createdAt}, ${id})`;
    await tx
      .update(notifications)
      .set({ readAt: clock.now() })
      .where(and(isOwn, isNull(notifications.readAt), andOlder ? isNoNewer : isNamed));
  });
}
