import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactNode } from "react";
import { useColours } from "../../providers/theme-provider";
import type { Tone } from "./text";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 22, tone = "ink-soft" }: Props): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
