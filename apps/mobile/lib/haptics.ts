import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone with no vibration motor rejects, and nothing is lost.
const feel = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tap: (): void => feel(selectionAsync()),
  success: (): void => feel(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => feel(notificationAsync(NotificationFeedbackType.Error)),
};
