import { shownText, type Segment } from "./segments";

export interface Paragraph {
  segments: Segment[];
  direction: "ltr" | "rtl";
  /** Set on the paragraph at which a folded text is cut. */
  maxLines?: number;
}

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** The first letter that the writer typed decides; a name or a link says nothing of the language. */
function directionOf(segments: Segment[]): Paragraph["direction"] {
  const firstLetter = shownText(segments.filter(({ kind }) => kind === "plain")).match(LETTER);
  return firstLetter && RIGHT_TO_LEFT.test(firstLetter[0]) ? "rtl" : "ltr";
}

export function paragraphsOf(segments: Segment[]): Paragraph[] {
  let line: Segment[] = [];
  const lines = [line];
  for (const segment of segments) {
    segment.shown.split("\n").forEach((shown, index) => {
      if (index > 0) lines.push((line = []));
      if (shown) line.push({ ...segment, shown });
    });
  }
  return lines.map((parts) => ({ segments: parts, direction: directionOf(parts) }));
}

const CHARACTERS_PER_LINE = 42;
const FOLDED_LINES = 8;
// Folding is worth a tap only if it hides a good part.
const FOLD_ABOVE_LINES = 14;

/** An estimate: measuring would draw each card twice. */
function linesIn({ segments }: Paragraph): number {
  return Math.max(1, Math.ceil(shownText(segments).length / CHARACTERS_PER_LINE));
}

/** The opening of a long text, or null if it is short enough to show whole. */
export function foldParagraphs(paragraphs: Paragraph[]): Paragraph[] | null {
  if (paragraphs.reduce((sum, paragraph) => sum + linesIn(paragraph), 0) <= FOLD_ABOVE_LINES)
    return null;

  const opening: Paragraph[] = [];
  let room = FOLDED_LINES;
  for (const paragraph of paragraphs) {
    if (linesIn(paragraph) >= room) return [...opening, { ...paragraph, maxLines: room }];
    opening.push(paragraph);
    room -= linesIn(paragraph);
  }
  return opening;
}
