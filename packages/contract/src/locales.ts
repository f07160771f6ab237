import { z } from "zod";

export const locales = ["en", "fr", "es", "de"] as const;
export type Locale = (typeof locales)[number];
export const defaultLocale: Locale = "en";

const languageOf = (tag: string): string =>
  tag
    .trim()
    .toLowerCase()
    .replace(/[-_].*/s, "");

/** The language that we speak for a tag such as `fr-CA`, if any. */
export function matchLocale(tag: string): Locale | undefined {
  return locales.find((locale) => locale === languageOf(tag));
}

export const localeInput = z.string().overwrite(languageOf).pipe(z.enum(locales));
