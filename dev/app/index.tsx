import "@expo/metro-runtime";
import "./browser.css";
import type { Device } from "@isego/mobile/device/device";
import { Root } from "@isego/mobile/root";
import { registerRootComponent } from "expo";
import { openURL } from "expo-linking";
import { use, type ReactNode } from "react";
import { Platform } from "react-native";
import { browserDevice } from "./browser-device";
import { browserKeys } from "../stand-ins/browser-keys";
import { createTestBilling } from "./test-billing";

// The exported preview serves many test servers, so whoever opens it leaves the address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || (localStorage.getItem(browserKeys.apiUrl) ?? "");

// Loaded only on a phone, since some of its libraries complain as soon as a browser imports them.
const platformDevice =
  Platform.OS === "web"
    ? Promise.resolve(browserDevice)
    : import("@isego/mobile/device/phone-device").then((module) => module.phoneDevice);

const device = platformDevice.then((parts): Device => ({
  ...parts,
  apiUrl,
  billing: createTestBilling(apiUrl, openURL),
}));

function DevApp(): ReactNode {
  return <Root device={use(device)} />;
}

registerRootComponent(DevApp);
