import type { Job } from "@isego/services";
import { clearExpiredSignIns } from "@isego/services/auth";
import { advanceCases } from "@isego/services/cases";
import { completeDeletions } from "@isego/services/deletion";
import { recheckEntitlements } from "@isego/services/entitlements";
import { closeProposals } from "@isego/services/proposals";
import { readPushReceipts, sendPushes } from "@isego/services/push";
import { clearSpentQuotas } from "@isego/services/quotas";

export const allJobs: Job[] = [
  advanceCases,
  clearExpiredSignIns,
  clearSpentQuotas,
  closeProposals,
  completeDeletions,
  recheckEntitlements,
  // Last, so that one pass also sends what the jobs above have queued.
  readPushReceipts,
  sendPushes,
];
