import type { Database } from "@isego/database";
import type { Ledger } from "../load/ledger";

/** The rows that clients write, named as the ledger names them. */
const storedFacts = `
  select member_id || ' ' || verb || ' ' || object as name, array_agg(value) as values from (
    select author_id, 'wrote', idempotency_key, coalesce(text, 'deleted') from posts
    union all select author_id, 'wrote', idempotency_key, coalesce(text, 'deleted') from comments
    union all select reporter_id, 'reported', idempotency_key, target_id::text from reports
    union all select creator_id, 'founded', idempotency_key, name from spaces
    union all select author_id, 'proposed', idempotency_key, title from proposals
    union all select member_id, 'reacted', post_id::text, kind from reactions
    union all select follower_id, 'follows', followee_id::text, 'yes' from follows
    union all select member_id, 'voted', proposal_id::text, option_index::text from proposal_votes
    union all select juror_id, 'judged', case_id::text, verdict from jury_seats
    union all select member_id, 'bought', store_transaction_id, product from entitlements
  ) facts (member_id, verb, object, value)
  where member_id is not null group by 1`;

/** The members whose deletion takes a fact with it. */
function ownersOf(name: string): string[] {
  const [member = "", verb, object = ""] = name.split(" ");
  return verb === "follows" ? [member, object] : [member];
}

/** Writes that are lost or stored twice, and rows that no client was told of. */
export async function compareWithLedger(
  db: Database,
  ledger: Ledger,
  leaverIds: string[],
): Promise<object[]> {
  const { rows } = await db.execute<{ name: string; values: string[] }>(storedFacts);
  const stored = new Map(rows.map(({ name, values }) => [name, values]));

  return [...new Set([...ledger.names(), ...stored.keys()])]
    .filter((name) => !ownersOf(name).some((id) => leaverIds.includes(id)))
    .map((name) => ({ name, told: ledger.valuesOf(name), stored: stored.get(name) ?? [] }))
    .filter(({ told, stored }) => stored.length > 1 || !told.includes(stored[0] ?? null));
}
