import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Press } from "./press";
import { Text } from "./text";

const marks = {
  radio: { on: "radio-button-checked", off: "radio-button-unchecked" },
  checkbox: { on: "check-box", off: "check-box-outline-blank" },
} as const;

interface Props {
  role?: keyof typeof marks;
  label: string;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function ChoiceRow({
  role = "radio",
  label,
  hint,
  checked,
  disabled,
  onPress,
  children,
}: Props): ReactNode {
  const idleTone = disabled ? "ink-faint" : "ink";
  return (
    <Press
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        "min-h-11 flex-row gap-3 rounded-field border-2 px-3 py-2",
        checked ? "border-accent bg-wash" : "border-raised bg-raised",
      )}
    >
      <View className={clsx(disabled && !checked && "opacity-40")}>
        <Icon
          name={marks[role][checked ? "on" : "off"]}
          size={24}
          tone={checked ? "accent-ink" : "ink-faint"}
        />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" tone={checked ? "ink" : idleTone}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="small" tone="ink-soft">
            {hint}
          </Text>
        )}
        {children}
      </View>
    </Press>
  );
}

export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {children}
    </View>
  );
}
