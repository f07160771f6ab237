import { palette } from "@isego/contract/palette";
import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

export default {
  content: ["./{app,components,providers}/**/*.{ts,tsx}"],
  darkMode: "class",
  // React Native brings its own defaults, and these would recolour placeholders.
  corePlugins: { preflight: false },
  presets: [nativewind],
  theme: {
    // The theme provider sets these variables for light or dark.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palette.dark).map((token) => [token, `var(--${token})`])),
    },
    // A family for each weight: Android doesn't pick a loaded font by `fontWeight`.
    fontFamily: {
      heading: "BeVietnamPro_700Bold",
      regular: "NunitoSans_400Regular",
      strong: "NunitoSans_700Bold",
    },
    fontSize: {
      wordmark: ["40px", "52px"],
      display: ["28px", "36px"],
      title: ["24px", "32px"],
      heading: ["20px", "28px"],
      lead: ["18px", "28px"],
      body: ["16px", "24px"],
      small: ["14px", "20px"],
      caption: ["13px", "18px"],
      tiny: ["12px", "16px"],
    },
    extend: {
      borderRadius: { field: "12px", card: "20px", sheet: "24px" },
      maxWidth: { column: "640px" },
    },
  },
  plugins: [
    // On a phone `motion-safe:` never matches, and `transform: scale()` is dropped.
    plugin(({ addUtilities }) =>
      addUtilities({ ".pressed": { "@media not (prefers-reduced-motion)": { scale: "0.98" } } }),
    ),
  ],
} satisfies Config;
