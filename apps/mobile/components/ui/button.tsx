import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Icon, type IconName } from "./icon";
import { Press } from "./press";
import { Spinner } from "./spinner";
import { Text } from "./text";

const looks = {
  primary: { fill: "bg-accent", tone: "accent-contrast" },
  quiet: { fill: "bg-raised", tone: "ink" },
  danger: { fill: "bg-raised", tone: "danger" },
  bare: { fill: "", tone: "accent-ink" },
} as const;

interface Props {
  label: string;
  /** For a screen reader, where the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  look?: keyof typeof looks;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  spokenLabel,
  look = "primary",
  icon,
  compact,
  busy,
  disabled,
  onPress,
}: Props): ReactNode {
  const { fill, tone } = looks[look];
  return (
    <Press
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-2 rounded-full py-2",
        compact ? "min-h-11 px-4" : "min-h-[52px] px-6",
        fill,
        disabled && "opacity-50",
      )}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <Text
        variant={compact ? "smallStrong" : "bodyStrong"}
        tone={tone}
        maxFontSizeMultiplier={compact ? 1.5 : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Press>
  );
}
