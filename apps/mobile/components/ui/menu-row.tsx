import type { ReactNode } from "react";
import { closeSheet } from "../../stores/overlay-store";
import { Icon, type IconName } from "./icon";
import { Press } from "./press";
import { Spinner } from "./spinner";
import { Text } from "./text";

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  danger?: boolean;
  busy?: boolean;
  /** It opens another screen. */
  leadsOn?: boolean;
  onPress(): void;
}

export function MenuRow({ icon, label, value, danger, busy, leadsOn, onPress }: Props): ReactNode {
  return (
    <Press
      disabled={busy}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <Icon name={icon} tone={danger ? "danger" : "ink-soft"} />
      <Text tone={danger ? "danger" : "ink"} className="flex-1">
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="small" tone="ink-faint">
          {value}
        </Text>
      )}
      {busy && <Spinner />}
      {leadsOn && <Icon name="chevron-right" tone="ink-faint" />}
    </Press>
  );
}

/** A row of a menu in a sheet. It closes the sheet, unless its action opens another. */
export function SheetMenuRow({ onPress, ...props }: Props): ReactNode {
  return (
    <MenuRow
      {...props}
      onPress={() => {
        closeSheet();
        onPress();
      }}
    />
  );
}
