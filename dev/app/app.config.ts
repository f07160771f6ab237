import type { ExpoConfig } from "expo/config";
import { version } from "../../apps/mobile/package.json";

const config: ExpoConfig = {
  name: "Isego",
  slug: "isego-dev",
  scheme: "isego",
  version,
  userInterfaceStyle: "automatic",
  icon: "../../apps/mobile/assets/icon.png",
  ios: { bundleIdentifier: "org.isego.dev" },
  android: { package: "org.isego.dev" },
  web: { output: "single", favicon: "../../apps/mobile/assets/mark.png" },
  plugins: [["expo-router", { sitemap: false }]],
};

export default config;
