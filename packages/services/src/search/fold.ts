// Soft hyphens, joiners, direction marks, and the stroke that only stretches an Arabic word.
const UNSPOKEN = /[\p{Default_Ignorable_Code_Point}\u0640]/gu;

// People leave these marks out when they type. In Indic scripts, Thai or kana, a mark makes
// another word, so there it stays.
const OPTIONAL_MARKS = /([\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Arab}\p{sc=Hebr}\d])\p{M}+/gu;

const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Letters that Unicode doesn't take apart, with what people type in their place. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ł: "l",
  ı: "i",
  ς: "σ",
  "\u02BC": "'",
  "\u0671": "\u0627", // alef wasla: alef
  "\u0629": "\u0647", // teh marbuta: heh
  "\u0649": "\u064A", // alef maksura: yeh
  "\u06CC": "\u064A", // Persian yeh: yeh
  "\u06A9": "\u0643", // Persian kaf: kaf
};
const UNPLAIN_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Spells a text so that case, accents and letter width make no difference. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .replace(UNSPOKEN, "")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "$1")
    .replace(UNPLAIN_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .normalize("NFC");
}
