import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../ui/text";

export function SheetHeading({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" tone="ink-soft">
          {hint}
        </Text>
      )}
    </View>
  );
}
