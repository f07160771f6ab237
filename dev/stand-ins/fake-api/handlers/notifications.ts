import type { notificationRoutes } from "@isego/contract";
import type { Handlers } from "../call";
import { find, inDays } from "../state";
import { pageOf } from "../views";

export const notifications: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ viewer }, page) => pageOf(viewer.notifications, page),
  getNotification: ({ viewer }, { id }) => find(viewer.notifications, id),
  markRead({ viewer: { notifications: all } }, { id, andOlder }) {
    const named = find(all, id);
    for (const one of andOlder ? all.slice(all.indexOf(named)) : [named]) one.readAt ??= inDays(0);
  },
  getBadges: ({ viewer }) => ({
    notifications: viewer.notifications.filter(({ readAt }) => !readAt).length,
    summons: viewer.cases.filter((one) => one.role === "juror" && !one.myVote).length,
  }),

  setPushToken: () => undefined,
  getPushSettings: ({ viewer }) => viewer.pushSettings,
  updatePushSettings: ({ viewer }, changes) => Object.assign(viewer.pushSettings, changes),
};
