import { mentionedIds } from "@isego/contract";
import type { Transaction } from "@isego/database";
import { requireNoBlock } from "../members/require-no-block";
import { nameMentions } from "./name-mentions";

/**
 * Gives the members to notify of a text's mentions, and refuses a mention across a block. What
 * `earlierText` mentioned already is left alone, so that a later block doesn't freeze a post.
 */
export async function checkMentions(
  tx: Transaction,
  authorId: string,
  text: string,
  earlierText = "",
): Promise<string[]> {
  const earlier = mentionedIds(earlierText);
  const mentionsIn = await nameMentions(tx, [text]);
  const ids = mentionsIn(text)
    .filter(({ id, displayName }) => displayName !== null && !earlier.includes(id))
    .map(({ id }) => id);
  await requireNoBlock(tx, authorId, ids);
  return ids;
}
