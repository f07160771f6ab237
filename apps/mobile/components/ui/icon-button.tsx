import { clsx } from "clsx";
import type { ReactNode } from "react";
import { CountBadge } from "./count-badge";
import { Icon, type IconName } from "./icon";
import { Press } from "./press";
import { Spinner } from "./spinner";

const looks = {
  card: { fill: "bg-card", tone: "ink-soft" },
  bare: { fill: "", tone: "ink-faint" },
  primary: { fill: "bg-accent", tone: "accent-contrast" },
} as const;

interface Props {
  icon: IconName;
  label: string;
  look?: keyof typeof looks;
  badge?: number;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  look = "card",
  badge = 0,
  busy,
  disabled,
  onPress,
}: Props): ReactNode {
  const { fill, tone } = looks[look];
  return (
    <Press
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        "size-11 items-center justify-center rounded-full",
        fill,
        disabled && "opacity-50",
      )}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon name={icon} tone={tone} size={look === "bare" ? 20 : 24} />
      )}
      <CountBadge count={badge} />
    </Press>
  );
}
