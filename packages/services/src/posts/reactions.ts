import { reactionKinds, Refusal, type CheckedInput, type ReactionState } from "@isego/contract";
import { onlyRow, preparedSql, transaction, type Transaction } from "@isego/database";
import { sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { param } from "../core/sql";
import { lockLiveItem } from "../items/lock-item";

/** One clause for each kind of reaction, from its counter on `posts` and its name. */
function forEachKind(clause: (counter: SQL, kind: SQL) => SQL): SQL {
  const clauses = reactionKinds.map((kind) =>
    clause(sql.raw(`${kind}_count`), sql.raw(`'${kind}'`)),
  );
  return sql.join(clauses, sql`, `);
}

const wanted = sql`${sql.placeholder("kind")}::text`;
const isMine = sql`member_id = ${param.viewerId} and post_id = ${param.id}`;

// Every part of one statement sees the table as it was, so `changes` reads the earlier reaction.
const replaceReaction = preparedSql<Pick<ReactionState, "reactions">>(sql`
  with cleared as (
    delete from reactions where ${isMine} and ${wanted} is null
  ), stored as (
    insert into reactions (member_id, post_id, kind)
    select ${param.viewerId}, ${param.id}, ${wanted} where ${wanted} is not null
    on conflict (member_id, post_id) do update set kind = excluded.kind
  ), changes (kind, step) as (
    select kind, -1 from reactions where ${isMine} union all select ${wanted}, 1
  )
  update posts set ${forEachKind(
    (counter, kind) =>
      sql`${counter} = ${counter} + (select coalesce(sum(step), 0) from changes where kind = ${kind})`,
  )}
  where id = ${param.id}
  returning json_build_object(${forEachKind((counter, kind) => sql`${kind}, ${counter}`)}) as reactions`);

export function setReaction(
  { db, viewer }: Call,
  { id, kind }: CheckedInput<"setReaction">,
): Promise<ReactionState> {
  return transaction(db, async (tx) => {
    await lockMembers(tx, viewer.id);
    const post = await lockLiveItem(tx, { type: "post", id }, viewer.id);
    // Taking a reaction back is no contact, so a block allows it.
    if (post.blocked && kind !== null) throw new Refusal("blocked");

    const { reactions } = onlyRow(await replaceReaction(tx, { id, viewerId: viewer.id, kind }));
    return { reactions, myReaction: kind };
  });
}

const uncount = preparedSql(sql`
  update posts set ${forEachKind((counter, kind) => sql`${counter} = ${counter} - (kind = ${kind})::int`)}
  from reactions where member_id = ${param.id} and post_id = posts.id`);

/** Takes a member's reactions out of the counters, before they are erased. Hold the member's lock. */
export async function uncountReactionsOf(tx: Transaction, memberId: string): Promise<void> {
  await uncount(tx, { id: memberId });
}
