import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** These screens are open to a member who hasn't sworn yet, too. */
export default function AccountLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
