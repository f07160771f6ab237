import { readFile } from "node:fs/promises";
import { basename, join, resolve } from "node:path";
import { defaultLocale, locales, type Article, type Locale } from "@isego/contract";
import { CharterError } from "./charter-error";
import { parseArticles } from "./parse-articles";

export interface CharterText {
  version: string;
  articles: Record<Locale, Article[]>;
}

const VERSION = /^v?(\d{1,9})\.(\d{1,9})\.(\d{1,9})$/i;

const unreadable: Record<string, string> = {
  ENOENT: `is missing. A charter has one file for each of ${locales.join(", ")}.`,
  ERR_ENCODING_INVALID_ENCODED_DATA: "is not UTF-8. Save it again with that encoding.",
};

function versionOf(folder: string): string {
  const numbers = VERSION.exec(basename(resolve(folder)))?.slice(1);
  if (!numbers) {
    throw new CharterError(`${folder} must be a folder named after its version, such as 1.1.0.`);
  }
  return numbers.map(Number).join(".");
}

async function readText(file: string): Promise<string> {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(await readFile(file));
  } catch (error) {
    const { code = "" } = error as NodeJS.ErrnoException;
    throw new CharterError(`${file} ${unreadable[code] ?? `can't be read (${code}).`}`);
  }
}

const codesOf = (articles: Article[]): string[] => articles.map(({ code }) => code);

/** A report cites an article by its code, and jurors read it in their own language. */
function differences(translated: string[], original: string[]): string[] {
  const name = `${defaultLocale}.md`;
  const missing = original.filter((code) => !translated.includes(code));
  const extra = translated.filter((code) => !original.includes(code));
  const found = [
    ...missing.map((code) => `lacks article ${code}, which ${name} has.`),
    ...extra.map((code) => `has article ${code}, which ${name} lacks.`),
  ];
  const reordered = found.length === 0 && translated.join() !== original.join();
  return reordered ? [`has its articles in another order than ${name}.`] : found;
}

/** Reads a folder that is named after its version and holds one Markdown file per language. */
export async function readCharter(folder: string): Promise<CharterText> {
  const version = versionOf(folder);
  const fileOf = (locale: Locale): string => join(folder, `${locale}.md`);

  const articles = {} as CharterText["articles"];
  for (const locale of locales) {
    articles[locale] = parseArticles(fileOf(locale), await readText(fileOf(locale)));
  }

  const faults = locales.flatMap((locale) =>
    differences(codesOf(articles[locale]), codesOf(articles[defaultLocale])).map(
      (difference) => `${fileOf(locale)} ${difference}`,
    ),
  );
  if (faults.length > 0) throw new CharterError(...faults);
  return { version, articles };
}
