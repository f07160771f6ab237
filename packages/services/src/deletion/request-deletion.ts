import { deletionDays, type CheckedInput, type Deletion } from "@isego/contract";
import { deletionRequests, onlyRow } from "@isego/database";
import { addHours } from "date-fns/addHours";
import { sql } from "drizzle-orm";
import type { Call } from "../core";
import { presentDeletion } from "./present-deletion";

/** Asking again keeps the first date, and may change the choice about text. */
export async function requestDeletion(
  { db, clock, viewer }: Call,
  { eraseContent }: CheckedInput<"requestDeletion">,
): Promise<Deletion> {
  const now = clock.now();
  const pending = await db
    .insert(deletionRequests)
    .values({
      memberId: viewer.id,
      eraseContent: eraseContent ?? false,
      requestedAt: now,
      completesAt: addHours(now, deletionDays * 24),
    })
    .onConflictDoUpdate({
      target: deletionRequests.memberId,
      targetWhere: sql`state = 'pending'`,
      set: { eraseContent: eraseContent ?? deletionRequests.eraseContent },
    })
    .returning();
  return presentDeletion(onlyRow(pending));
}
