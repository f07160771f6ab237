import type { Link } from "@isego/contract";
import { LinkifyIt } from "linkify-it";

const linkify = new LinkifyIt();

// linkify-it expects spaces around an address. Chinese, Japanese, Korean and Thai put none there,
// so their punctuation ends it, and so does a word of theirs that runs on from its last letter.
const WIDE_PUNCTUATION = /[\u3001-\u3003\u3008-\u301F\uFF01-\uFF0F\uFF1A-\uFF1F\uFF5B-\uFF64]/u;
const RUN_ON_WORD = /(?<=[a-z\d])[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Thai}]/u;
// A direction control would let a link read as another address than the one it opens.
const NEVER_IN_A_LINK = /[\s<>«»“”„…،؛؟।\p{Bidi_Control}]/u;
const CANDIDATE = new RegExp(
  `(?<![a-z\\d])https?://(?:(?!${WIDE_PUNCTUATION.source}|${RUN_ON_WORD.source}|${NEVER_IN_A_LINK.source}).)+`,
  "giu",
);

/** The http(s) addresses in a text, without the punctuation of the sentence around them. */
export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  const candidates = new RegExp(CANDIDATE);
  for (let candidate; (candidate = candidates.exec(text));) {
    const url = linkify.matchAtStart(candidate[0])?.raw;
    if (!url) continue;
    const end = candidate.index + url.length;
    // Keyboards capitalise a first word, and Android opens only a lower-case scheme.
    links.push({ start: candidate.index, end, url: url.replace(/^\w+/, (s) => s.toLowerCase()) });
    candidates.lastIndex = end;
  }
  return links;
}
