import type { Job } from "@isego/services";
import { advanceCases } from "@isego/services/cases";
import { completeDeletions } from "@isego/services/deletion";
import { recheckEntitlements } from "@isego/services/entitlements";
import { clearExpired } from "@isego/services/housekeeping";
import { closeProposals } from "@isego/services/proposals";
import { readPushReceipts, sendPushes } from "@isego/services/push";

export const allJobs: Job[] = [
  // First, so that one pass after downtime draws from those who have renewed meanwhile.
  recheckEntitlements,
  advanceCases,
  clearExpired,
  closeProposals,
  completeDeletions,
  // Last, so that one pass also sends what the jobs above have queued.
  readPushReceipts,
  sendPushes,
];
