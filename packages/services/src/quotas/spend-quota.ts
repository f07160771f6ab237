import { quotas, Refusal, type QuotaName } from "@isego/contract";
import { preparedSql, type Transaction } from "@isego/database";
import { addMinutes } from "date-fns/addMinutes";
import { sql } from "drizzle-orm";
import { param } from "../core/sql";

const subject = sql.placeholder("subject");
const quota = sql.placeholder("quota");

// If the window holds `max` uses, room is made when the oldest of them leaves it.
const spendOrFindWait = preparedSql<{ retryAt: Date }>(sql`
  with wait as (
    select expires_at from quota_uses
    where subject = ${subject} and quota = ${quota} and expires_at > ${param.now}
    order by expires_at desc offset ${sql.placeholder("max")} - 1 limit 1
  ), spent as (
    insert into quota_uses (subject, quota, expires_at)
    select ${subject}, ${quota}, ${sql.placeholder("expiresAt")} where not exists (select from wait)
  )
  select expires_at as "retryAt" from wait`);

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
  const { max, minutes } = quotas[name];
  const [wait] = await spendOrFindWait(tx, {
    subject: subjectId,
    quota: name,
    max,
    now,
    expiresAt: addMinutes(now, minutes),
  });
  if (wait) throw new Refusal("rate_limited", { limit: name, retryAt: wait.retryAt.toISOString() });
}
