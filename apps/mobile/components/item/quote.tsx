import type { ReactNode } from "react";
import { View } from "react-native";

/** Sets a member's words apart from ours. */
export function Quote({ children }: { children: ReactNode }): ReactNode {
  return <View className="rounded-field bg-raised p-3">{children}</View>;
}
