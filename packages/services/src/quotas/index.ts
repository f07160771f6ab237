export { refundQuota, requireQuotaLeft, spendQuota } from "./spend-quota";
