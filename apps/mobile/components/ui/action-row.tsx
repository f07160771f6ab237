import type { ReactNode } from "react";
import { View } from "react-native";

/** Something with a button at its end. With large text, the button goes beneath it. */
export function ActionRow({
  action,
  children,
}: {
  action: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="grow basis-[55%]">{children}</View>
      {action}
    </View>
  );
}
