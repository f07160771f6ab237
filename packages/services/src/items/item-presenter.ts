import type { Author, Item, Tier } from "@isego/contract";
import type { Queryable } from "@isego/database";
import { nameMentions } from "./name-mentions";

/** What `itemColumns` selects. */
export interface ItemRow extends Omit<Item, "author" | "mentions"> {
  authorId: string | null;
  authorName: string | null;
  authorTier: Tier;
  readable: boolean;
}

function authorIn({ authorId, authorName, authorTier }: ItemRow): Author | null {
  return authorId && authorName
    ? { id: authorId, displayName: authorName, tier: authorTier }
    : null;
}

/** Gives the function that turns one of `rows` into an item, or into its placeholder. */
export async function itemPresenter(
  db: Queryable,
  rows: ItemRow[],
): Promise<(row: ItemRow) => Item> {
  const mentionsIn = await nameMentions(
    db,
    rows.map((row) => row.text),
  );
  return (row) => ({
    id: row.id,
    author: row.readable ? authorIn(row) : null,
    text: row.readable ? row.text : null,
    links: row.readable ? row.links : [],
    mentions: row.readable ? mentionsIn(row.text) : [],
    state: row.state,
    hiddenUnder: row.hiddenUnder,
    reported: row.reported,
    createdAt: row.createdAt,
  });
}
