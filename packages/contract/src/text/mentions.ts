/** A mention as it is stored and sent. Its one group is the member's id. */
export const mentionPattern = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/g;

export const maxMentions = 10;

export function mentionToken(memberId: string): string {
  return `<@${memberId}>`;
}

/** The members whom a text mentions, each once. */
export function mentionedIds(text: string): string[] {
  return [...new Set(text.match(mentionPattern)?.map((token) => token.slice(2, -1)))];
}
