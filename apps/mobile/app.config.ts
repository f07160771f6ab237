// Expo compiles only this file. This lets it import TypeScript.
import "tsx/cjs";
import { locales } from "@isego/contract";
import { palette } from "@isego/contract/palette";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const appId = "org.isego.app";
// The stores take an upload only under a higher number than the last.
const buildNumber = process.env.BUILD_NUMBER || "1";

const config: ExpoConfig = {
  name: "Isego",
  slug: "isego",
  scheme: "isego",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    // Only the system's own HTTPS and Keychain.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: palette.dark.canvas,
    },
    // The template and some libraries ask for these. Isego needs none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // None of these runs right to left, so a phone set to Arabic must not mirror them.
    ["expo-localization", { supportedLocales: [...locales], supportsRTL: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: palette.dark.accent }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 112,
        backgroundColor: palette.light.canvas,
        dark: { backgroundColor: palette.dark.canvas },
      },
    ],
  ],
  // Expo's push delivery knows an app by this id.
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
};

export default config;
