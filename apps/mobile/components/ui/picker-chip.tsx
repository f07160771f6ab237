import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Icon, type IconName } from "./icon";
import { Press } from "./press";
import { Text } from "./text";

interface Props {
  icon?: IconName;
  /** What is being chosen. Only a screen reader hears it. */
  label: string;
  value: string;
  onPress(): void;
}

/** Shows the current choice, and opens the others. Without an icon it is quiet text. */
export function PickerChip({ icon, label, value, onPress }: Props): ReactNode {
  return (
    <Press
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className={clsx(
        "min-h-11 shrink flex-row items-center gap-1.5 rounded-full",
        icon && "bg-raised px-3.5",
      )}
    >
      {icon && <Icon name={icon} size={18} tone="accent-ink" />}
      <Text
        variant={icon ? "smallStrong" : "small"}
        tone={icon ? "ink" : "ink-faint"}
        numberOfLines={1}
        className="shrink"
      >
        {value}
      </Text>
      <Icon name="expand-more" size={18} />
    </Press>
  );
}
