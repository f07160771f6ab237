import { Stack } from "expo-router";
import type { ReactNode } from "react";

// A screen that a link opens gets the tabs beneath it, so there is always a way back.
export const unstable_settings = { anchor: "(tabs)" };

export default function MemberLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* Not a native modal, which would cover our sheets and toasts. */}
      <Stack.Screen name="compose" options={{ animation: "slide_from_bottom" }} />
    </Stack>
  );
}
