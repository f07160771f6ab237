import { members, prepared, type Transaction } from "@isego/database";
import { isAnyOf } from "./sql";

const lock = prepared((db) =>
  db
    .select({ id: members.id })
    .from(members)
    .where(isAnyOf(members.id))
    .orderBy(members.id)
    .for("no key update"),
);

/**
 * Makes writes by or about these members take turns. To keep clear of deadlocks, a transaction
 * locks all of its members in one call, and its post or comment after them.
 */
export async function lockMembers(tx: Transaction, ...ids: string[]): Promise<void> {
  await lock(tx, { ids });
}
