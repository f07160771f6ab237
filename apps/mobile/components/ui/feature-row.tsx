import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { Text } from "./text";

interface Props {
  icon: IconName;
  title: string;
  hint: string;
}

export function FeatureRow({ icon, title, hint }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-4">
      <IconDisc name={icon} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" tone="ink-faint">
          {hint}
        </Text>
      </View>
    </View>
  );
}
