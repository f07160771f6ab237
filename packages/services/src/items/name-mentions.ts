import { mentionedIds, type Mention } from "@isego/contract";
import { members, prepared, type Queryable } from "@isego/database";
import { isAnyOf } from "../core/sql";

const findNames = prepared((db) =>
  db
    .select({ id: members.id, displayName: members.displayName })
    .from(members)
    .where(isAnyOf(members.id)),
);

/** Fetches the names for all mentions in `texts` in one query, and returns a lookup by text. */
export async function nameMentions(
  db: Queryable,
  texts: (string | null)[],
): Promise<(text: string | null) => Mention[]> {
  const ids = mentionedIds(texts.join(" "));
  if (ids.length === 0) return () => [];

  const memberRows = await findNames(db, { ids });
  const names = new Map(memberRows.map(({ id, displayName }) => [id, displayName]));
  return (text) =>
    mentionedIds(text ?? "").map((id) => ({ id, displayName: names.get(id) ?? null }));
}
