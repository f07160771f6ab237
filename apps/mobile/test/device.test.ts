import { notify } from "@isego/dev/stand-ins/fake-api/staging";
import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getExpoPushTokenAsync, requestPermissionsAsync } from "expo-notifications";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { apiUrl, expectGone, expectShown, moveTo, openApp, settle, tap, type } from "./app";
import { phone } from "./phone";
import { buildTown, type Town } from "./town";

let api: Town["api"], mara: Town["mara"], teo: Town["teo"], post: Town["post"];
beforeEach(async () => {
  ({ api, mara, teo, post } = await buildTown());
});

describe("the sign-in view", () => {
  const view = () => screen.getByLabelText("Sign in");

  async function handOverFrom(url: string) {
    const data = JSON.stringify({ type: "signedIn", token: mara.token });
    fireEvent(view(), "message", { nativeEvent: { url, data } });
    await settle();
  }

  beforeEach(async () => {
    await openApp(api, null);
    await tap("Sign in");
  });

  it("takes a token from our server's page into the keychain", async () => {
    await handOverFrom(`${apiUrl}/account/sign-in`);
    expectShown("Mill Lane needs a bus.");
    expect(phone.keychain.get("session")).toContain(mara.token);
  });

  it("neither loads nor hears any other origin", async () => {
    for (const url of [
      `${apiUrl}.evil.test`,
      `${apiUrl}@evil.test`,
      `${apiUrl}:8443`,
      "http://isego.example.org",
      "about:blank",
    ]) {
      expect(view().props.onShouldStartLoadWithRequest({ url })).toBe(false);
      await handOverFrom(url);
    }
    expect(api.calls).toEqual([]);
    expect(phone.keychain.size).toBe(0);
  });

  it("offers another try when the system ends the page", async () => {
    fireEvent(view(), Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone");
    await tap("Try again");
    expect(view()).toBeVisible();
  });
});

describe("push", () => {
  it("opens what the tapped push is about, from a cold start", async () => {
    const notification = notify(api.state, mara.id, { kind: "mention", postId: post.id });
    phone.tappedPush = { notificationId: notification.id };
    await openApp(api, mara);
    expectShown("Agreed, @Mara Lind?");
    expect(notification.readAt).not.toBeNull();

    await tap("Back");
    expect(screen.getByRole("tab", { name: "Feed" })).toBeSelected();
  });

  it("asks for the permission only on a tap, then tells the server", async () => {
    await openApp(api, mara, "/notifications");
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    await tap("Turn on alerts");
    expect(api.calls).toContain("setPushToken");
  });

  it("does without a token where there is none to be had, as in Expo Go", async () => {
    phone.allowsPush = true;
    jest.mocked(getExpoPushTokenAsync).mockRejectedValueOnce(new Error("Removed from Expo Go"));
    await openApp(api, mara);
    expectShown("Mill Lane needs a bus.");
    expect(api.calls).not.toContain("setPushToken");
  });
});

it("catches up on its return from the background", async () => {
  await openApp(api, mara);
  await moveTo("background");
  await teo.createPost({ text: "The bus is coming." });
  await moveTo("active");
  expect(NetInfo.refresh).toHaveBeenCalled();
  await tap("1 new post");
  expectShown("The bus is coming.");
});

it("keeps nothing after a sign-out, also if the system rebuilt the screens before", async () => {
  await openApp(api, mara);
  screen.unmount();
  await openApp(api, mara, "/settings");
  await tap("Sign out");
  await tap("Sign out");
  await moveTo("background");
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(kept.join()).not.toContain(mara.row.email);
});

it("speaks a field's error", async () => {
  await openApp(api, mara, "/edit-profile");
  await type("Display name", "M");
  await tap("Save");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Write at least 2 characters.",
  );
});

it("gives a screen reader a post in one stop, with its actions", async () => {
  await openApp(api, mara);
  const card = screen.getByRole("article", { name: /^Teo Ruiz\. .*Mill Lane needs a bus/ });
  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName: "Thanks" } });
  await settle();
  expect(await mara.getPost(post)).toMatchObject({ myReaction: "thanks" });
});

if (Platform.OS === "android") {
  it("closes a sheet with the back button, and only then the screen", async () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await settle();
    }
    await openApp(api, mara, `/post/${post.id}`);
    await tap("Post options");

    await pressBack();
    expectGone("Copy text");
    expectShown("Agreed, @Mara Lind?");
    await pressBack();
    expect(screen.getByRole("tab", { name: "Feed" })).toBeSelected();
  });
}
