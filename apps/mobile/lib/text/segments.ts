import { mentionPattern, type Link, type Mention } from "@isego/contract";

/** A member's text as the API sends it. */
export interface Writing {
  text: string;
  mentions: Mention[];
  links?: Link[];
}

export type Segment = { source: string; shown: string } & (
  { kind: "plain" } | { kind: "link"; url: string } | { kind: "mention"; member: Mention }
);

/** Splits a text into plain runs, links and mentions. A mention shows as `@Name`. */
export function segmentsOf(
  { text, mentions, links = [] }: Writing,
  deletedName: string,
): Segment[] {
  const live: [start: number, Segment][] = links.map(({ start, end, url }) => {
    const source = text.slice(start, end);
    return [start, { kind: "link", url, source, shown: source }];
  });
  for (const match of text.matchAll(mentionPattern)) {
    const member = mentions.find(({ id }) => id === match[1]);
    if (!member) continue;
    const shown = `@${member.displayName ?? deletedName}`;
    live.push([match.index, { kind: "mention", member, source: match[0], shown }]);
  }

  const segments: Segment[] = [];
  let position = 0;
  function addPlainUpTo(end: number): void {
    const source = text.slice(position, end);
    if (source) segments.push({ kind: "plain", source, shown: source });
  }
  for (const [start, segment] of live.sort(([a], [b]) => a - b)) {
    addPlainUpTo(start);
    segments.push(segment);
    position = start + segment.source.length;
  }
  addPlainUpTo(text.length);
  return segments;
}

export function shownText(segments: Segment[]): string {
  return segments.map(({ shown }) => shown).join("");
}
