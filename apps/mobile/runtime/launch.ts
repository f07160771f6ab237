import { BeVietnamPro_700Bold } from "@expo-google-fonts/be-vietnam-pro/700Bold";
import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { focusManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { AppState } from "react-native";
import type { Device } from "../device/device";
import { doubtConnection, watchConnection } from "../lib/connection";
import { loadLanguage } from "../lib/language";
import { tick } from "../stores/clock-store";
import { readSession } from "./session";
import { startRuntime, type Runtime } from "./start-runtime";

const fonts = {
  BeVietnamPro_700Bold,
  NunitoSans_400Regular,
  NunitoSans_700Bold,
  ...MaterialIcons.font,
};

const TICK_MS = 30_000;

/** Ages move on while the app is open, and stale data is fetched again when it returns. */
function watchForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const ticking = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener("change", (state) => {
      tick();
      setFocused(state === "active");
      // iOS tells an app in the background nothing of the network.
      if (state === "active") doubtConnection();
    });
    return () => {
      clearInterval(ticking);
      appState.remove();
    };
  });
}

/** Gets the app ready for its first screen, from what is on the phone alone. */
export async function launch(device: Device, handOver: (runtime: Runtime) => void): Promise<void> {
  watchConnection(device.apiUrl);
  watchForeground();
  // Without its fonts the app is still readable, in the system's.
  const [session] = await Promise.all([
    readSession(device.vault),
    loadLanguage(),
    Promise.allSettled([loadAsync(fonts)]),
  ]);
  handOver(await startRuntime(device, session, handOver));
}
