import { allowLongWork, quotaUses, sessions, signInCodes, transaction } from "@isego/database";
import { lte } from "drizzle-orm";
import type { Job } from "../core";

/** Expired rows already count for nothing. This only keeps them from piling up. */
export const clearExpired: Job = {
  name: "clear expired rows",
  async runDue({ db, clock }) {
    for (const table of [signInCodes, sessions, quotaUses]) {
      await transaction(db, async (tx) => {
        await allowLongWork(tx);
        await tx.delete(table).where(lte(table.expiresAt, clock.now()));
      });
    }
  },
};
