import { mentionPattern } from "@isego/contract";

const MASK = "•••";
// A pasted link to a profile or a post holds an id too.
const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Takes out of a text whatever points to a member or an item. The mask needs no translating. */
export function maskIdentities(text: string): string {
  return text.replace(mentionPattern, `@${MASK}`).replace(ANY_ID, MASK);
}
