import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Anything that can be tapped. It dims, and shrinks a little unless Reduce Motion is on. */
export function Press({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={clsx("active:opacity-70 active:pressed", className)}
      {...props}
    />
  );
}
