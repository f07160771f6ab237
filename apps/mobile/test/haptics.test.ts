import { expect, it } from "@jest/globals";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { expectShown, openApp, setConnected, tap } from "./app";
import { buildTown } from "./town";

it("plays selection feedback when a reaction is tapped", async () => {
  const { api, mara } = await buildTown();
  await openApp(api, mara);

  await tap("Agree, 0");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it("plays error feedback when a tapped action fails", async () => {
  const { api, mara } = await buildTown();
  await openApp(api, mara);
  await setConnected(api, false);

  await tap("Agree, 0");

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});

it("plays no feedback when the app starts with an expired session", async () => {
  const { api, mara } = await buildTown();
  await mara.signOut();

  await openApp(api, mara);

  expectShown(/sign in again/i);
  expect(notificationAsync).not.toHaveBeenCalled();
});
