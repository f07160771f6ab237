import { splitGraphemes } from "unicode-segmenter/grapheme";

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** The first letters of a name's first and last words. A name with no letter gives its first sign. */
export function initialsOf(name: string): string {
  const letters = name
    .split(" ")
    .flatMap(
      (word) => [...splitGraphemes(word)].find((grapheme) => LETTER_OR_DIGIT.test(grapheme)) ?? [],
    );
  const [first = [...splitGraphemes(name)][0] ?? "", ...rest] = letters;
  return (first + (rest.at(-1) ?? "")).toUpperCase();
}
