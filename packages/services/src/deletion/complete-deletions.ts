import { deletionRequests, transaction } from "@isego/database";
import { and, eq, lte, notInArray, type SQL } from "drizzle-orm";
import { dueRowsJob, type Job } from "../core/job";
import { eraseMember } from "./erase-member";

const BATCH = 100;

const isDue = (now: Date): SQL | undefined =>
  and(eq(deletionRequests.state, "pending"), lte(deletionRequests.completesAt, now));

export const completeDeletions: Job = dueRowsJob({
  name: "complete deletions",

  findDue: ({ db, clock }, tried) =>
    db
      .select({ id: deletionRequests.id })
      .from(deletionRequests)
      .where(and(isDue(clock.now()), notInArray(deletionRequests.id, tried)))
      .orderBy(deletionRequests.completesAt)
      .limit(BATCH),

  advance: ({ db, clock }, id) =>
    transaction(db, async (tx) => {
      const now = clock.now();
      const [request] = await tx
        .select()
        .from(deletionRequests)
        .where(and(eq(deletionRequests.id, id), isDue(now)))
        .for("update", { skipLocked: true });
      if (!request?.memberId) return;

      await eraseMember(tx, { ...request, memberId: request.memberId }, now);
      await tx.update(deletionRequests).set({ state: "done" }).where(eq(deletionRequests.id, id));
    }),
});
