export { getBadges } from "./get-badges";
export { markRead } from "./mark-read";
export { getNotification, listNotifications } from "./read-notifications";
