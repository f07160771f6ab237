import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Press } from "./press";
import { Text } from "./text";

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so it is as easy to hit as any other. */
export function ToggleRow({ label, on, onChange }: Props): ReactNode {
  return (
    <Press
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={clsx(
          "h-7 w-12 justify-center rounded-full px-1",
          on ? "items-end bg-accent" : "bg-line",
        )}
      >
        <View className={clsx("size-5 rounded-full", on ? "bg-accent-contrast" : "bg-ink-faint")} />
      </View>
    </Press>
  );
}
