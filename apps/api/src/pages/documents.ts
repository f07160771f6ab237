import { readFileSync } from "node:fs";
import { join } from "node:path";
import { locales, type Locale } from "@isego/contract";
import { marked } from "marked";
import { folders } from "../folders";

export const documentNames = ["privacy", "terms", "contact"] as const;

function readDocument(name: string, locale: Locale): string {
  const markdown = readFileSync(join(folders.views, "documents", name, `${locale}.md`), "utf8");
  return marked(markdown, { async: false });
}

/** The long texts as HTML, by language and name. */
export function readDocuments(): Map<Locale, Record<string, string>> {
  return new Map(
    locales.map((locale) => [
      locale,
      Object.fromEntries(documentNames.map((name) => [name, readDocument(name, locale)])),
    ]),
  );
}
