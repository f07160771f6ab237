import type { ReactNode } from "react";
import { View } from "react-native";

/** Indents a row, with one line for each comment that it hangs under. */
export function Rails({ depth, children }: { depth: number; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row">
      {Array.from({ length: depth }, (_, level) => (
        <View key={level} className="me-3 ms-3 w-0.5 bg-line" />
      ))}
      <View className="flex-1">{children}</View>
    </View>
  );
}
