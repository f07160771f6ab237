export { clearSpentQuotas } from "./clear-spent-quotas";
export { spendQuota } from "./spend-quota";
