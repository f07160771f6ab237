import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Press } from "./press";
import { Text } from "./text";

interface Props {
  title?: string;
  /** For rows that bring their own height. */
  tight?: boolean;
  onPress?(): void;
  children: ReactNode;
}

export function Card({ title, tight, onPress, children }: Props): ReactNode {
  const className = clsx("rounded-card bg-card px-4", tight ? "py-2" : "gap-3 py-4");
  const content = (
    <>
      {title !== undefined && (
        <Text
          role="heading"
          variant="captionStrong"
          tone="ink-faint"
          className={clsx("uppercase", tight && "pb-1 pt-2")}
        >
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Press onPress={onPress} className={className}>
      {content}
    </Press>
  ) : (
    <View className={className}>{content}</View>
  );
}
