import { readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { locales, type Article, type Locale } from "@isego/contract";
import { lexer } from "marked";

export interface CharterText {
  version: string;
  articles: Record<Locale, Article[]>;
}

function parseArticles(markdown: string): Article[] {
  const articles: Article[] = [];
  for (const token of lexer(markdown)) {
    const open = articles.at(-1);
    if (token.type === "heading" && token.depth === 2) {
      const [code = "", title = ""] = String(token.text).split(" · ");
      articles.push({ code, title, body: "", reportable: code.startsWith("C") });
    } else if (open) {
      open.body += token.raw;
    }
  }
  return articles.map((article) => ({ ...article, body: article.body.trim() }));
}

/** Reads a folder that is named after its version and holds one Markdown file per language. */
export async function readCharter(folder: string): Promise<CharterText> {
  const byLocale = await Promise.all(
    locales.map(async (locale) => [
      locale,
      parseArticles(await readFile(join(folder, `${locale}.md`), "utf8")),
    ]),
  );
  return { version: basename(folder), articles: Object.fromEntries(byLocale) };
}
