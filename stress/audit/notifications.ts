import type { Rig } from "../rig/rig";

/** Who should have been told of what, worked out from the events' own rows. */
const owed = `
  with replies as (
    select reply.*, case when answered.id is null then post.author_id else answered.author_id end as reader_id
    from comments reply join posts post on post.id = reply.post_id
    left join comments answered on answered.id = coalesce(reply.reply_to_id, reply.parent_id)
  ), mentions as (
    select *, substring(idempotency_key from '<@(.*)>')::uuid as mentioned_id from (
      select id, author_id, idempotency_key, reader_id from replies
      union all select id, author_id, idempotency_key, null from posts) items
  )
  select * from (
    select reader_id, 'reply', id from replies where reader_id <> author_id
    union select mentioned_id, 'mention', id from mentions
      where mentioned_id <> author_id and mentioned_id is distinct from reader_id
    union select followee_id, 'follow', follower_id from follows
    -- A follow that has ended leaves no row but its notification.
    union select recipient_id, kind, actor_id from notifications where kind = 'follow'
    union select juror_id, 'summons', case_id from jury_seats
    union select author_id, 'case_opened', id from cases
    union select author_id, 'verdict', id from cases
    union select reporter_id, 'verdict', case_id from reports where case_id is not null
    union select juror_id, 'verdict', case_id from jury_seats where replaced_at is null
    union select author_id, 'proposal_result', id from proposals
    union select member_id, 'proposal_result', proposal_id from proposal_votes
  ) owed (recipient_id, kind, subject_id) where recipient_id in (select id from members)`;

const given = `
  select recipient_id, kind, coalesce(comment_id, post_id, case_id, proposal_id, actor_id)
  from notifications`;

export const wrongNotifications: string[] = [
  `select 'missing' as fault, * from ((${owed}) except all (${given})) missing`,
  `select 'extra' as fault, * from ((${given}) except all (${owed})) extra`,
];

/** Only those that are still shown: a push is rightly dropped if its text goes before it is sent. */
export async function findUnpushed({ db, outside }: Rig): Promise<object[]> {
  const pushed = new Set(outside.received.push.map(({ data }) => data.notificationId));
  const { rows } = await db.execute<{ id: string }>(`
    select notifications.id, kind from notifications
    left join comments on comments.id = comment_id
    where kind in ('follow', 'case_opened', 'verdict', 'proposal_result')
      or comments.state = 'visible' and not exists (
        select from cases where target_id in (comments.id, comments.post_id))`);
  return rows.filter(({ id }) => !pushed.has(id));
}
