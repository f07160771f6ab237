// Hermes has no Intl.PluralRules, and without it i18next pluralises every language as English.
import "intl-pluralrules";
import { defaultLocale, matchLocale, type Locale } from "@isego/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { de } from "../locales/de";
import { en } from "../locales/en";
import { es } from "../locales/es";
import { fr } from "../locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = "language";

/** Each language under its own name, so that anyone can find theirs. */
export const languageNames: Record<Locale, string> = {
  en: "English",
  fr: "Français",
  es: "Español",
  de: "Deutsch",
};

/** Starts in the language last chosen, or else the first of the phone's that we speak. */
export async function loadLanguage(): Promise<void> {
  const wishes = [
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? "",
    ...getLocales().map(({ languageTag }) => languageTag),
  ];
  await i18next.use(initReactI18next).init({
    lng: wishes.map(matchLocale).find(Boolean) ?? defaultLocale,
    resources: {
      en: { translation: en },
      fr: { translation: fr },
      es: { translation: es },
      de: { translation: de },
    },
    fallbackLng: defaultLocale,
    // React draws strings as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
}

export function currentLocale(): Locale {
  return matchLocale(i18next.language) ?? defaultLocale;
}

export async function chooseLanguage(locale: Locale): Promise<void> {
  await i18next.changeLanguage(locale);
  await AsyncStorage.setItem(STORAGE_KEY, locale);
}
