import { pushTopicOf } from "@isego/contract";
import { members, newId, preparedSql, type Transaction } from "@isego/database";
import { sql } from "drizzle-orm";
import { param } from "../core/sql";
import { hasMutedConversation, isSilenced } from "../visibility";

export type NotifiedEvent =
  | { kind: "reply" | "mention"; actorId: string; postId: string; commentId?: string }
  | { kind: "follow"; actorId: string }
  | { kind: "summons" | "case_opened" | "verdict"; caseId: string }
  | { kind: "proposal_result"; proposalId: string };

/** A reply that also mentions its reader is one event, and so is following someone again. */
function keyOf(event: NotifiedEvent): string {
  if ("postId" in event) return `written ${event.commentId ?? event.postId}`;
  if ("caseId" in event) return `${event.kind} ${event.caseId}`;
  return `${event.kind} ${"actorId" in event ? event.actorId : event.proposalId}`;
}

const noSubject = { actorId: null, postId: null, commentId: null, caseId: null, proposalId: null };
const value = sql.placeholder;

const insertWithPushes = preparedSql(sql`
  with added as (
    insert into notifications (id, recipient_id, kind, event_key, actor_id, post_id, comment_id,
      case_id, proposal_id, created_at)
    select wanted.id, members.id, ${value("kind")}, ${value("eventKey")}, ${value("actorId")},
      ${value("postId")}, ${value("commentId")}, ${value("caseId")}, ${value("proposalId")}, ${param.now}
    from unnest(${param.ids}::uuid[], ${value("recipientIds")}::uuid[]) as wanted (id, recipient_id)
    join members on members.id = wanted.recipient_id
    where members.id is distinct from ${value("actorId")}
      and not ${isSilenced(value("actorId"), members.id)}
      and not ${hasMutedConversation(members.id, value("postId"))}
    -- Passes over a member whose deletion is under way, where the foreign key would fail.
    for key share of members
    on conflict do nothing
    returning id, recipient_id
  )
  insert into pushes (id, notification_id, push_token_id, due_at)
  select gen_random_uuid(), added.id, push_tokens.id, ${param.now}
  from added
  join sessions on sessions.member_id = added.recipient_id
  join push_tokens on push_tokens.session_id = sessions.id
  where not exists (
    select from push_opt_outs where member_id = added.recipient_id and topic = ${value("topic")})`);

/**
 * Tells members of an event, and queues their pushes, as part of the change itself. It leaves out
 * the actor, deleted members, and whoever silenced the actor or the conversation or knows already.
 */
export async function notify(
  tx: Transaction,
  recipientIds: (string | null)[],
  event: NotifiedEvent,
  now: Date,
): Promise<void> {
  if (recipientIds.length === 0) return;
  await insertWithPushes(tx, {
    ...noSubject,
    ...event,
    eventKey: keyOf(event),
    topic: pushTopicOf[event.kind],
    ids: recipientIds.map(newId),
    recipientIds,
    now,
  });
}
