import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { max } from "date-fns/max";
import type { VerifiedPurchase } from "../core";

const SHORTEST_WAIT_MS = 5 * millisecondsInMinute;
const LONGEST_WAIT_MS = millisecondsInDay;
const RENEWAL_LEEWAY_MS = millisecondsInHour;
/** For this long a store keeps trying a renewal that it could not charge. */
const BILLING_RETRY_MS = 60 * millisecondsInDay;

/**
 * A store may charge a renewal only as the period ends, or just after. While it calls the
 * subscription active and renewing, the tier is kept until past the next check.
 */
export function heldUntil(
  { active, willRenew, expiresAt }: VerifiedPurchase,
  now: Date,
): Date | null {
  if (!expiresAt || !active || !willRenew) return expiresAt;
  return max([expiresAt, addMilliseconds(now, RENEWAL_LEEWAY_MS)]);
}

/** Daily, and more often the nearer the expiry is. Null once no news is to be expected. */
export function nextCheckAt(
  { active, expiresAt }: Pick<VerifiedPurchase, "active" | "expiresAt">,
  now: Date,
): Date | null {
  if (!expiresAt) return active ? addMilliseconds(now, LONGEST_WAIT_MS) : null;

  const sinceExpiry = now.getTime() - expiresAt.getTime();
  if (sinceExpiry > BILLING_RETRY_MS) return null;
  const halfway = Math.abs(sinceExpiry) / 2;
  return addMilliseconds(now, Math.min(Math.max(halfway, SHORTEST_WAIT_MS), LONGEST_WAIT_MS));
}
