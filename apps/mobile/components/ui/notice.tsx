import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** It stays in view, so with large text it must leave room for the rest. */
  pinned?: boolean;
  /** A button at its end. */
  children?: ReactNode;
}

/** A line that says how things stand. */
export function Notice({ icon, message, tone = "ink-faint", pinned, children }: Props): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon name={icon} size={18} tone={tone} />
      <Text
        variant="small"
        tone={tone}
        maxFontSizeMultiplier={pinned ? 1.2 : undefined}
        className="shrink grow"
      >
        {message}
      </Text>
      {children}
    </View>
  );
}
