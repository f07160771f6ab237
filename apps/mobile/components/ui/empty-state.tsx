import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { Text } from "./text";

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next, as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View className="items-center gap-3 px-6 py-8">
      <IconDisc name={icon} large />
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="leadStrong" className="text-center">
          {title}
        </Text>
        <Text variant="small" tone="ink-faint" className="text-center">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}
