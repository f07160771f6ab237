import { pushChannelId } from "@isego/contract";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import type { Push, PushPermission } from "./device";

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

// Android shows neither its prompt nor a push until the channel exists. iOS ignores this.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(pushChannelId, {
    name: "Isego",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const expoPush: Push = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async ask() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async token() {
    await createChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  listen({ tap, arrival }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });

    function open(response: Notifications.NotificationResponse | null): void {
      const notificationId = response?.notification.request.content.data?.notificationId;
      if (typeof notificationId !== "string") return;
      Notifications.clearLastNotificationResponse();
      tap(notificationId);
    }

    open(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(open),
      Notifications.addNotificationReceivedListener(arrival),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  openSystemSettings: openSettings,
};
