import { itemTypes, type ItemType, type RefusalCode } from "@isego/contract";
import { comments, prepared, type Queryable, type Statement } from "@isego/database";
import { sql } from "drizzle-orm";
import { untriedVersions } from "../cases/untried-versions";
import { isAnyOf, param } from "../core/sql";
import { itemColumns } from "../items/item-columns";
import type { ItemRow } from "../items/item-presenter";
import { itemTables } from "../items/lock-item";

/** A post or comment, as someone who reports it finds it. */
export interface Target extends ItemRow {
  postId: string;
  own: boolean;
  judged: boolean;
}

function targetsOfType(type: ItemType): Statement<Target[]> {
  const table = itemTables[type];
  return prepared((db) =>
    db
      .select({
        ...itemColumns(table),
        postId: type === "post" ? table.id : comments.postId,
        own: sql<boolean>`${table.authorId} is not distinct from ${param.viewerId}`,
        judged: sql<boolean>`cardinality(${untriedVersions(table.id)}) = 0`,
      })
      .from(table)
      .where(isAnyOf(table.id)),
  );
}

const find = { post: targetsOfType("post"), comment: targetsOfType("comment") };

export async function findTargets(
  db: Queryable,
  wanted: { targetType: ItemType; targetId: string }[],
  seen: { viewerId: string; now: Date },
): Promise<Target[]> {
  const targets: Target[] = [];
  for (const type of itemTypes) {
    const ids = wanted.filter((one) => one.targetType === type).map((one) => one.targetId);
    if (ids.length > 0) targets.push(...(await find[type](db, { ...seen, ids })));
  }
  return targets;
}

/** Why the viewer can't report this item now, if they can't. A block is never the reason. */
export function barToReporting(target: Target): RefusalCode | null {
  if (!target.readable) return "not_found";
  if (target.own) return "forbidden";
  if (target.reported) return "already_reported";
  return target.judged ? "already_judged" : null;
}
