import type { notificationRoutes } from "@isego/contract";
import {
  getBadges,
  getNotification,
  listNotifications,
  markRead,
} from "@isego/services/notifications";
import { getPushSettings, setPushToken, updatePushSettings } from "@isego/services/push";
import type { Handlers } from "../http/bind-routes";

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  getBadges,
  getNotification,
  getPushSettings,
  listNotifications,
  markRead,
  setPushToken,
  updatePushSettings,
};
