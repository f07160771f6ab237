import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";

export function IconDisc({ name, large }: { name: IconName; large?: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        "items-center justify-center rounded-full bg-wash",
        large ? "size-14" : "size-11",
      )}
    >
      <Icon name={name} tone="accent-ink" size={large ? 26 : 22} />
    </View>
  );
}
