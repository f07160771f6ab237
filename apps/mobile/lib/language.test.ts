import { describe, expect, it } from "vitest";
import { de } from "../locales/de";
import { en } from "../locales/en";
import { es } from "../locales/es";
import { fr } from "../locales/fr";

/** Each text's placeholders, by its dotted key. */
function placeholders(texts: object, prefix = ""): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, (value.match(/{{.*?}}/g) ?? []).sort()]]
      : placeholders(value, `${prefix}${key}.`),
  );
}

describe.each(Object.entries({ en, fr, es, de }))("%s", (locale, texts) => {
  it("has every key and placeholder, in each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const wanted = placeholders(en).flatMap(([key, names]) =>
      pluralCategories.map((form) => [key.replace(/_(one|other)$/, `_${form}`), names]),
    );
    expect(Object.fromEntries(placeholders(texts))).toEqual(Object.fromEntries(wanted));
  });
});
