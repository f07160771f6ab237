import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = "accent-ink" }: Props): ReactNode {
  return (
    <View
      className={clsx(
        "flex-row items-center gap-1 rounded-full px-2 py-0.5",
        tone === "accent-ink" ? "bg-wash" : "bg-raised",
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tiny" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
