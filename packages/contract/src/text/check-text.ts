import { splitGraphemes } from "unicode-segmenter/grapheme";
import { maxMentions, mentionPattern } from "./mentions";

export interface TextRule {
  min: number;
  max: number;
  /** Names and titles: one line, single spaces, no direction controls. */
  oneLine?: boolean;
  /** Mentions are live, and each counts as one character. */
  mentions?: boolean;
}

export type TextFault =
  | "empty"
  | "too_short"
  | "too_long"
  | "broken_characters"
  | "overloaded_character"
  | "too_many_mentions";

export interface CheckedText {
  /** The text as it is to be stored. */
  text: string;
  /** In graphemes, which is what people see as characters. */
  length: number;
  fault: TextFault | null;
}

const MAX_CODE_POINTS_PER_GRAPHEME = 32;
const LINE_ENDS = /\r\n?|[\u0085\u2028\u2029]/g;
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
// Under the u flag this range matches only surrogates that have no partner.
const BROKEN = /[\0\uD800-\uDFFF]/u;
const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

function tidy(raw: string, rule: TextRule): string {
  const lines = raw.replace(LINE_ENDS, "\n");
  const text = rule.oneLine ? lines.replace(DIRECTION_CONTROLS, "").replace(/\s+/g, " ") : lines;
  return VISIBLE.test(text) ? text.trim() : "";
}

function measure(text: string): { length: number; overloaded: boolean } {
  let length = 0;
  let overloaded = false;
  for (const grapheme of splitGraphemes(text)) {
    length += 1;
    overloaded ||=
      grapheme.length > MAX_CODE_POINTS_PER_GRAPHEME &&
      [...grapheme].length > MAX_CODE_POINTS_PER_GRAPHEME;
  }
  return { length, overloaded };
}

function faultAgainst(rule: TextRule, text: string, length: number): TextFault | null {
  if (length < rule.min) return length === 0 ? "empty" : "too_short";
  if (length > rule.max) return "too_long";
  const mentions = rule.mentions ? (text.match(mentionPattern)?.length ?? 0) : 0;
  return mentions > maxMentions ? "too_many_mentions" : null;
}

/** Cleans and counts a member's text. The app's counters and the server both use it. */
export function checkText(raw: string, rule: TextRule): CheckedText {
  const text = tidy(raw, rule);
  const { length, overloaded } = measure(rule.mentions ? text.replace(mentionPattern, "@") : text);

  if (BROKEN.test(raw)) return { text, length, fault: "broken_characters" };
  // Before normalising, which takes quadratic time over a long run of accents.
  if (overloaded) return { text, length, fault: "overloaded_character" };
  return { text: text.normalize("NFC"), length, fault: faultAgainst(rule, text, length) };
}
