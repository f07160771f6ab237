import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

const variants = {
  wordmark: "font-heading text-wordmark",
  display: "font-heading text-display",
  title: "font-heading text-title",
  heading: "font-heading text-heading",
  lead: "font-regular text-lead",
  leadStrong: "font-strong text-lead",
  body: "font-regular text-body",
  bodyStrong: "font-strong text-body",
  small: "font-regular text-small",
  smallStrong: "font-strong text-small",
  caption: "font-regular text-caption",
  captionStrong: "font-strong text-caption",
  tiny: "font-strong text-tiny",
};
export type TextVariant = keyof typeof variants;

// Spelled out, since Tailwind builds only the class names that it finds in the source.
const tones = {
  canvas: "text-canvas",
  ink: "text-ink",
  "ink-soft": "text-ink-soft",
  "ink-faint": "text-ink-faint",
  "accent-ink": "text-accent-ink",
  "accent-contrast": "text-accent-contrast",
  good: "text-good",
  caution: "text-caution",
  danger: "text-danger",
};
export type Tone = keyof typeof tones;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = "body", tone = "ink", className, ...props }: Props): ReactNode {
  return <NativeText className={clsx(variants[variant], tones[tone], className)} {...props} />;
}

/** A run inside a `Text`, which takes its size from it. */
export function Span(props: TextProps): ReactNode {
  return <NativeText {...props} />;
}
