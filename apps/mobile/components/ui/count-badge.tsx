import { maxBadgeCount } from "@isego/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

/** Sits on the top end corner of its parent, whose label must say the count too. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="absolute -top-0.5 end-0 min-w-[18px] items-center rounded-full bg-accent px-1 py-px"
    >
      <Text variant="tiny" tone="accent-contrast" allowFontScaling={false}>
        {count < maxBadgeCount ? count : `${maxBadgeCount - 1}+`}
      </Text>
    </View>
  );
}
