import { checkText, fieldReasons, type Article } from "@isego/contract";
import { CharterError } from "./charter-error";

const MAX_CHARACTERS = 100_000;
const EXAMPLE = '"## C1 · Insults", with a code of P, C or J and a number';

// The middle dot is hard to type, so a dash, a colon, a full stop or a space will do.
const ARTICLE_HEADING = /^#+\s*([PCJ]\d+)(?!\.\d)[\s·•:.–—-]+([^\s·•:.–—#-].*?)(?:\s+#+)?$/i;
// Taken for body text, such a line would silently fold one article into another.
const MISTYPED_HEADING = /^(#|[*_]*[PCJ]\d+\s*[·•:–—-]\s)/i;
// Pasting brings no-break spaces, which stop lines wrapping. French punctuation keeps its own.
const STRAY_NO_BREAK = /(?<!«)\u00A0(?![:;?!»])/g;
const CONTROL_CHARACTER = /(?!\t)\p{Cc}/u;

/** The articles in one language's Markdown. No text is ever dropped, except the file's title. */
export function parseArticles(file: string, markdown: string): Article[] {
  const { text, fault } = checkText(markdown, { min: 1, max: MAX_CHARACTERS });
  if (fault) throw new CharterError(`${file} ${fieldReasons[fault]}.`);
  const firstLine = markdown.slice(0, markdown.search(/\S/)).split("\n").length;

  const articles: Article[] = [];
  for (const [index, line] of text.replace(STRAY_NO_BREAK, " ").split("\n").entries()) {
    const place = `${file}, line ${firstLine + index}`;
    const [, typedCode, title] = ARTICLE_HEADING.exec(line.trim()) ?? [];
    const open = articles.at(-1);

    if (CONTROL_CHARACTER.test(line)) {
      throw new CharterError(`${place} holds a control character, such as a terminal's colours.`);
    } else if (typedCode && title) {
      const code = typedCode.toUpperCase();
      if (articles.some((article) => article.code === code)) {
        throw new CharterError(`${place}: the code ${code} is used twice.`);
      }
      articles.push({ code, title, body: "", reportable: code.startsWith("C") });
    } else if (index === 0 && /^#[^#]/.test(line)) {
      continue;
    } else if (MISTYPED_HEADING.test(line.trim())) {
      throw new CharterError(`${place}: write an article's heading like ${EXAMPLE}.`);
    } else if (open) {
      open.body += `${line.trimEnd()}\n`;
    } else if (line.trim()) {
      throw new CharterError(`${place}: members would not see text before the first article.`);
    }
  }

  const empty = articles.find(({ body }) => !body.trim());
  if (empty) throw new CharterError(`${file}: article ${empty.code} has no text.`);
  if (!articles.some(({ reportable }) => reportable)) {
    throw new CharterError(`${file} has no conduct article (C1, C2, …) for a report to cite.`);
  }
  return articles.map((article) => ({
    ...article,
    body: article.body.trim().replace(/\n{3,}/g, "\n\n"),
  }));
}
