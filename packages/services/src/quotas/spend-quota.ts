import { quotas, Refusal, type QuotaName } from "@isego/contract";
import { preparedSql, type Queryable, type Transaction } from "@isego/database";
import { addMinutes } from "date-fns/addMinutes";
import { sql } from "drizzle-orm";
import { param } from "../core/sql";

interface Wait {
  retryAt: Date;
}

const subject = sql.placeholder("subject");
const quota = sql.placeholder("quota");
const expiresAt = sql.placeholder("expiresAt");

// If the window holds `max` uses, room is made when the oldest of them leaves it.
const wait = sql`
  select expires_at as "retryAt" from quota_uses
  where subject = ${subject} and quota = ${quota} and expires_at > ${param.now}
  order by expires_at desc offset ${sql.placeholder("max")} - 1 limit 1`;

const findWait = preparedSql<Wait>(wait);

const spendOrFindWait = preparedSql<Wait>(sql`
  with wait as (${wait}), spent as (
    insert into quota_uses (subject, quota, expires_at)
    select ${subject}, ${quota}, ${expiresAt} where not exists (select from wait)
  )
  select "retryAt" from wait`);

const deleteUse = preparedSql(sql`
  delete from quota_uses where id = (
    select id from quota_uses
    where subject = ${subject} and quota = ${quota} and expires_at = ${expiresAt} limit 1)`);

function valuesFor(name: QuotaName, subjectId: string, now: Date): Record<string, unknown> {
  const { max, minutes } = quotas[name];
  return { subject: subjectId, quota: name, max, now, expiresAt: addMinutes(now, minutes) };
}

function refuseIfWaiting(limit: QuotaName, [found]: Wait[]): void {
  if (found) throw new Refusal("rate_limited", { limit, retryAt: found.retryAt.toISOString() });
}

/**
 * Takes one use of an allowance, or refuses with the time at which there is room again. Hold the
 * subject's lock first. A transaction that is refused later gives the use back by rolling back.
 */
export async function spendQuota(
  tx: Transaction,
  name: QuotaName,
  subjectId: string,
  now: Date,
): Promise<void> {
  refuseIfWaiting(name, await spendOrFindWait(tx, valuesFor(name, subjectId, now)));
}

/** Refuses like `spendQuota`, but takes nothing. */
export async function requireQuotaLeft(
  db: Queryable,
  name: QuotaName,
  subjectId: string,
  now: Date,
): Promise<void> {
  refuseIfWaiting(name, await findWait(db, valuesFor(name, subjectId, now)));
}

/** Gives back a committed use that an outside service then failed. Hold the subject's lock first. */
export async function refundQuota(
  tx: Transaction,
  name: QuotaName,
  subjectId: string,
  spentAt: Date,
): Promise<void> {
  await deleteUse(tx, valuesFor(name, subjectId, spentAt));
}
