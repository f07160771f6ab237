export { clearSpentQuotas } from "./clear-spent-quotas";
export { refundQuota, requireQuotaLeft, spendQuota } from "./spend-quota";
