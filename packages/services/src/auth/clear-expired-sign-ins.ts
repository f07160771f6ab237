import { sessions, signInCodes } from "@isego/database";
import { lte } from "drizzle-orm";
import type { Job } from "../core";

export const clearExpiredSignIns: Job = {
  name: "clear expired codes and sessions",
  async runDue({ db, clock }) {
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
    await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
  },
};
