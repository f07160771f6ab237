import { mentionedIds, type Mention } from "@isego/contract";
import { members, prepared, type Queryable } from "@isego/database";
import { isAnyOf } from "../core/sql";

const findNames = prepared((db) =>
  db
    .select({ id: members.id, displayName: members.displayName })
    .from(members)
    .where(isAnyOf(members.id)),
);

/** Looks up today's names for all the mentions in `texts` at once, and serves each text its own. */
export async function nameMentions(
  db: Queryable,
  texts: (string | null)[],
): Promise<(text: string | null) => Mention[]> {
  const ids = texts.flatMap((text) => mentionedIds(text ?? ""));
  const found = ids.length > 0 ? await findNames(db, { ids }) : [];
  const names = new Map(found.map(({ id, displayName }) => [id, displayName]));
  return (text) =>
    mentionedIds(text ?? "").map((id) => ({ id, displayName: names.get(id) ?? null }));
}
