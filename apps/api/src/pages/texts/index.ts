import type { Locale } from "@isego/contract";
import { de } from "./de";
import { en, type Texts } from "./en";
import { es } from "./es";
import { fr } from "./fr";

export type { Texts };

export const texts: Record<Locale, Texts> = { en, fr, es, de };
