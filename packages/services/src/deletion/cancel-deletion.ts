import { Refusal, type Deletion } from "@isego/contract";
import { deletionRequests } from "@isego/database";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import type { Call } from "../core";
import { pendingDeletionOf } from "../standing";
import { presentDeletion } from "./present-deletion";

export async function cancelDeletion({ db, clock, viewer }: Call): Promise<Deletion> {
  const [cancelled] = await db
    .update(deletionRequests)
    .set({ state: "cancelled" })
    .where(and(pendingDeletionOf(sql`${viewer.id}`), gt(deletionRequests.completesAt, clock.now())))
    .returning();
  if (cancelled) return presentDeletion(cancelled);

  // A repeat of this call gets the same answer as the first.
  const [latest] = await db
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.memberId, viewer.id))
    .orderBy(desc(deletionRequests.id))
    .limit(1);
  if (!latest) throw new Refusal("not_found", {}, "No deletion was requested.");
  if (latest.state !== "cancelled") throw new Refusal("closed", {}, "It is too late to cancel.");
  return presentDeletion(latest);
}
