import { jest } from "@jest/globals";
import { phone } from "../phone";

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();

export const getPermissionsAsync = async () => ({ granted: phone.allowsPush, canAskAgain: true });
export const requestPermissionsAsync = jest.fn(() => {
  phone.allowsPush = true;
  return getPermissionsAsync();
});
export const getExpoPushTokenAsync = jest.fn(async () => ({ data: "ExpoPushToken[test]" }));

export const getLastNotificationResponse = () =>
  phone.tappedPush && { notification: { request: { content: { data: phone.tappedPush } } } };
export const clearLastNotificationResponse = () => (phone.tappedPush = null);

const addListener = () => ({ remove: jest.fn() });
export const addNotificationReceivedListener = addListener;
export const addNotificationResponseReceivedListener = addListener;
