import type { Job } from "@isego/services";
import { clearExpiredSignIns } from "@isego/services/auth";
import { clearSpentQuotas } from "@isego/services/quotas";

export const allJobs: Job[] = [clearExpiredSignIns, clearSpentQuotas];
