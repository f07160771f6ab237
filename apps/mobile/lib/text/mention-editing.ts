import { mentionedIds, mentionToken } from "@isego/contract";
import { shownText, type Segment } from "./segments";

// A field shows `@Name` while the draft holds `<@id>`. Offsets here count in the shown text.

interface Range {
  start: number;
  end: number;
}

/** The source text with a shown range replaced. A mention that is cut into becomes plain text. */
function replaceShown(segments: Segment[], { start, end }: Range, inserted: string): string {
  let before = "";
  let after = "";
  let position = 0;
  for (const { shown, source } of segments) {
    const next = position + shown.length;
    before += next <= start ? source : shown.slice(0, Math.max(0, start - position));
    after += position >= end ? source : shown.slice(end - position);
    position = next;
  }
  return before + inserted + after;
}

/** Replaces `range` with a mention, and adds a space unless white space or punctuation follows. */
export function insertMention(segments: Segment[], range: Range, memberId: string): string {
  const followingText = shownText(segments).slice(range.end);
  const separator = /^[\s\p{P}]/u.test(followingText) ? "" : " ";
  return replaceShown(segments, range, mentionToken(memberId) + separator);
}

function sharedLength(a: string, b: string, side: "start" | "end", most: number): number {
  const at = (text: string, n: number): string | undefined =>
    text.at(side === "start" ? n : -1 - n);
  let length = 0;
  while (length < most && at(a, length) === at(b, length)) length += 1;
  return length;
}

/** Carries an edit of the shown text over to the source, and tells where the caret now is. */
export function applyEdit(segments: Segment[], typed: string): { text: string; caret: number } {
  const shown = shownText(segments);
  const most = Math.min(shown.length, typed.length);

  function keeping(head: number, tail: number): { text: string; caret: number } {
    const caret = typed.length - tail;
    return {
      text: replaceShown(
        segments,
        { start: head, end: shown.length - tail },
        typed.slice(head, caret),
      ),
      caret,
    };
  }

  // An @ typed just before `@Name` can be read two ways. Take the one that spares the mention.
  const head = sharedLength(shown, typed, "start", most);
  const tail = sharedLength(shown, typed, "end", most);
  const late = keeping(head, Math.min(tail, most - head));
  const early = keeping(Math.min(head, most - tail), tail);
  return mentionedIds(early.text).length > mentionedIds(late.text).length ? early : late;
}

// Up to three words after an @. After a Latin letter, a digit or a URL's punctuation, the @ is
// part of an address. Scripts without spaces may run straight into it.
const OPEN_MENTION = /(?<![A-Za-zÀ-ž0-9_/=])[@＠]((?:[^\s@＠]{1,40} ){0,2}[^\s@＠]{0,40})$/;

/** The name that is being typed after an @, up to the caret. */
export function openMentionAt(
  segments: Segment[],
  caret: number,
): (Range & { query: string }) | null {
  const typedOnly = segments
    .map(({ kind, shown }) => (kind === "mention" ? "\n".repeat(shown.length) : shown))
    .join("");
  const match = OPEN_MENTION.exec(typedOnly.slice(0, caret));
  return match && { start: match.index, end: caret, query: match[1] ?? "" };
}
