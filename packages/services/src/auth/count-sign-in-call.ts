import type { Services } from "../core";
import { digest } from "../core/digest";
import { requireQuotaLeft, spendQuota } from "../quotas";
import { forAddress } from "./addresses";

/** Refuses a network that has made too many sign-in calls, whichever processes served them. */
export async function countSignInCall({ db, clock }: Services, network: string): Promise<void> {
  const now = clock.now();
  // A flood is turned away here, before it can queue for the lock.
  await requireQuotaLeft(db, "signInCalls", digest(network), now);
  await forAddress(db, network, (tx) => spendQuota(tx, "signInCalls", digest(network), now));
}
