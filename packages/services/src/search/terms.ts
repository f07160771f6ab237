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

/**
 * A `tsquery` literal for texts that hold every word of `typed`, or null if it has none. A word
 * at the very end may be unfinished, so it counts as a prefix.
 */
export function searchQueryOf(typed: string): string | null {
  const demands = phrasesIn(typed).map(({ 0: word, 1: run, index, input }) => {
    if (run) return runQuery(run);
    return `'${shorten(word)}'${index + word.length === input.length ? ":*" : ""}`;
  });
  return demands.length > 0 ? [...new Set(demands)].join(" & ") : null;
}
