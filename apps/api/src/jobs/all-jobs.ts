import type { Job } from "@isego/services";
import { clearExpiredSignIns } from "@isego/services/auth";
import { recheckEntitlements } from "@isego/services/entitlements";
import { closeProposals } from "@isego/services/proposals";
import { clearSpentQuotas } from "@isego/services/quotas";

export const allJobs: Job[] = [
  clearExpiredSignIns,
  clearSpentQuotas,
  closeProposals,
  recheckEntitlements,
];
