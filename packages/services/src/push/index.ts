export { readPushReceipts, sendPushes } from "./push-jobs";
export { getPushSettings, updatePushSettings } from "./push-settings";
export { setPushToken } from "./set-push-token";
