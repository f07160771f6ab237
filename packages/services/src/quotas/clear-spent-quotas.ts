import { quotaUses } from "@isego/database";
import { lte } from "drizzle-orm";
import type { Job } from "../core";

export const clearSpentQuotas: Job = {
  name: "clear spent quotas",
  async runDue({ db, clock }) {
    await db.delete(quotaUses).where(lte(quotaUses.expiresAt, clock.now()));
  },
};
