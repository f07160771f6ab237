/** Isego's only colours. Tailwind, the app's icons and the hosted pages all read this file. */
export const palette = {
  dark: {
    canvas: "#0E0D0C",
    card: "#1B1A18",
    raised: "#272523",
    wash: "#38240F",
    line: "#37342F",
    ink: "#F5F3F0",
    "ink-soft": "#C8C4BE",
    "ink-faint": "#9A958E",
    accent: "#F58A2A",
    "accent-contrast": "#1A1006",
    "accent-ink": "#FFA24F",
    good: "#43CF82",
    caution: "#F6C350",
    danger: "#FF7A70",
  },
  light: {
    canvas: "#FAF7F3",
    card: "#FFFFFF",
    raised: "#F1ECE5",
    wash: "#FFEBD6",
    line: "#E0D9CF",
    ink: "#1D1A16",
    "ink-soft": "#4A453E",
    "ink-faint": "#6B655C",
    accent: "#F58A2A",
    "accent-contrast": "#1A1006",
    "accent-ink": "#A04A00",
    good: "#146C3C",
    caution: "#7A5600",
    danger: "#B3261E",
  },
} as const;

export type ColourToken = keyof typeof palette.dark;
