import type { Item } from "@isego/contract";

/** Neither deleted nor hidden, and readable. Only such an item takes reactions and replies. */
export function isLive({ state, text }: Item): boolean {
  return text !== null && state !== "hidden";
}
