import { mentionPattern } from "@isego/contract";
import { fold } from "./fold";

// PostgreSQL's own parser finds no word inside Chinese or Thai text, so terms are made here and
// handed over as literals. A term holds only letters, marks, digits or an emoji: nothing to escape.

// Korean has spaces, but joins its particles to the word before them.
const UNSPACED_SCRIPT = String.raw`[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]`;
const LETTER = String.raw`[\p{L}\p{M}\p{N}]`;
const PHRASES = new RegExp(
  String.raw`((?:(?=${UNSPACED_SCRIPT})${LETTER})+)|(?:(?!${UNSPACED_SCRIPT})${LETTER})+|\p{Extended_Pictographic}`,
  "gu",
);

/** PostgreSQL refuses a term of over 2 kB. */
const MAX_TERM_LENGTH = 100;

/** Each character with the next, so that any part of the run can be found. */
function pairsIn(run: string): string[] {
  const characters = [...run];
  return characters.map((character, index) => character + (characters[index + 1] ?? ""));
}

function shorten(word: string): string {
  return word.length > MAX_TERM_LENGTH ? [...word].slice(0, MAX_TERM_LENGTH).join("") : word;
}

/** Words, emoji, and runs of a script without spaces, which alone fill the match's group. */
function phrasesIn(text: string): RegExpExecArray[] {
  return [...fold(text.replace(mentionPattern, " ")).matchAll(PHRASES)];
}

/** What a text can be found by, as a `tsvector` literal. */
export function searchTermsOf(text: string): string {
  let position = 0;
  return phrasesIn(text)
    .flatMap(([word, run]) =>
      run ? pairsIn(run).map((pair) => `'${pair}':${(position += 1)}`) : `'${shorten(word)}'`,
    )
    .join(" ");
}

function runQuery(run: string): string {
  const wholePairs = pairsIn(run).slice(0, -1);
  return wholePairs.length > 0 ? wholePairs.map((pair) => `'${pair}'`).join(" <-> ") : `'${run}':*`;
}

/** A search as `tsquery` literals. The keys are the names of their SQL placeholders. */
export interface ParsedSearch {
  /** Matches texts that contain every term. Null if the input has no terms. */
  searchQuery: string | null;
  /** The part of `searchQuery` without its prefix terms. Null if it has only prefix terms. */
  exactQuery: string | null;
  prefixQueries: string[];
}

function joinQueries(queries: string[]): string | null {
  return queries.length > 0 ? queries.join(" & ") : null;
}

/** A word at the very end of `searchText` may be incomplete, so it becomes a prefix term. */
export function parseSearch(searchText: string): ParsedSearch {
  const phraseQueries = phrasesIn(searchText).map(({ 0: word, 1: run, index, input }) => {
    if (run) return runQuery(run);
    return `'${shorten(word)}'${index + word.length === input.length ? ":*" : ""}`;
  });
  const queries = [...new Set(phraseQueries)];
  const isPrefixQuery = (query: string): boolean => query.endsWith(":*");
  return {
    searchQuery: joinQueries(queries),
    exactQuery: joinQueries(queries.filter((query) => !isPrefixQuery(query))),
    prefixQueries: queries.filter(isPrefixQuery),
  };
}
