import { clsx } from "clsx";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

// A browser takes a covered screen out of the layout, and its list then forgets its place. So there
// screens cover each other transparently, and what lies beneath turns invisible instead.

export const stackOptions = {
  headerShown: false,
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

export function Coverable({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx(className, !useIsFocused() && "web:invisible")} {...props} />;
}
