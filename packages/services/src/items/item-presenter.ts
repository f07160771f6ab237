import type { Item } from "@isego/contract";
import type { Queryable } from "@isego/database";
import { nameMentions } from "./name-mentions";

/** What `itemColumns` selects. */
export interface ItemRow extends Omit<Item, "mentions" | "createdAt"> {
  createdAt: Date;
  readable: boolean;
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
    author: row.readable ? row.author : null,
    text: row.readable ? row.text : null,
    links: row.readable ? row.links : [],
    mentions: row.readable ? mentionsIn(row.text) : [],
    state: row.state,
    hiddenUnder: row.hiddenUnder,
    reported: row.reported,
    createdAt: row.createdAt.toISOString(),
  });
}
