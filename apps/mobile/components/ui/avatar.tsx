import type { Author } from "@isego/contract";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { initialsOf } from "../../lib/text/initials";
import { useScheme } from "../../providers/theme-provider";
import { Icon } from "./icon";
import { Text } from "./text";

const sizes = {
  small: { box: "size-7", variant: "tiny" },
  medium: { box: "size-11", variant: "bodyStrong" },
  large: { box: "size-[72px]", variant: "title" },
} as const;

// Lightness of the tint and of the letters, far enough apart for any hue.
const lightness = { dark: [24, 88], light: [88, 22] };

/** From the id, so that namesakes look different. */
function hueOf(id: string): number {
  return parseInt(id.slice(-6), 16) % 360;
}

interface Props {
  /** Null for a deleted member. */
  member: Pick<Author, "id" | "displayName"> | null;
  size?: keyof typeof sizes;
}

export function Avatar({ member, size = "medium" }: Props): ReactNode {
  const [tint, letters] = lightness[useScheme()];
  const { box, variant } = sizes[size];
  const hue = member ? hueOf(member.id) : 0;
  return (
    <View
      aria-hidden
      className={clsx("items-center justify-center overflow-hidden rounded-full bg-raised", box)}
      style={member ? { backgroundColor: `hsl(${hue}, 36%, ${tint}%)` } : undefined}
    >
      {member ? (
        <Text
          variant={variant}
          allowFontScaling={false}
          style={{ color: `hsl(${hue}, 60%, ${letters}%)` }}
        >
          {initialsOf(member.displayName)}
        </Text>
      ) : (
        <Icon name="person" size={18} tone="ink-faint" />
      )}
    </View>
  );
}
