import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Press } from "./press";
import { Text } from "./text";

interface Props<Value> {
  values: readonly Value[];
  selected: Value;
  labelOf(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

export function Segmented<const Value extends string>({
  values,
  selected,
  labelOf,
  onSelect,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-[26px] bg-card p-1">
      {values.map((value) => (
        <Press
          key={value}
          role="tab"
          aria-selected={value === selected}
          onPress={() => onSelect(value)}
          className={clsx(
            "min-h-11 min-w-[28%] grow items-center justify-center rounded-full px-2",
            value === selected && "bg-accent",
          )}
        >
          <Text variant="smallStrong" tone={value === selected ? "accent-contrast" : "ink-faint"}>
            {labelOf(value)}
          </Text>
        </Press>
      ))}
    </View>
  );
}
