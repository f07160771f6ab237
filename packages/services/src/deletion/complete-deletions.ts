import { deletionRequests } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Job } from "../core";
import { deadlineJob } from "../core/deadline-job";
import { eraseMember } from "./erase-member";

export const completeDeletions: Job = deadlineJob({
  name: "complete deletions",
  table: deletionRequests,
  waiting: eq(deletionRequests.state, "pending"),
  deadline: deletionRequests.completesAt,
  async settle(tx, { id, memberId, eraseContent }, now) {
    if (memberId) await eraseMember(tx, { memberId, eraseContent }, now);
    await tx.update(deletionRequests).set({ state: "done" }).where(eq(deletionRequests.id, id));
  },
});
