import type { Locale, NotificationKind, PushTopic } from "@isego/contract";
import { preparedSql } from "@isego/database";
import { addMinutes } from "date-fns/addMinutes";
import { sql, type SQL } from "drizzle-orm";
import type { Services } from "../core";
import { param } from "../core/sql";
import { isShown } from "../notifications/is-shown";

const BATCH_SIZE = 100;
const LEASE_MINUTES = 2;

export interface ClaimedPush {
  id: string;
  /** Calls to the push service about it, the coming one included. */
  attempts: number;
  pushTokenId: string;
  token: string;
  notificationId: string;
  kind: NotificationKind;
  shown: boolean;
  locale: Locale;
  topicsOff: PushTopic[];
}

type Claim<Push> = (services: Services) => Promise<Push[]>;

/**
 * Takes a batch of due pushes by making them due a little later. So no lock is held while the
 * push service is called, and the batch of a process that dies comes round again.
 */
function claimWhere<Push extends ClaimedPush>(stage: SQL): Claim<Push> {
  const claim = preparedSql<Push>(sql`
    with claimed as (
      update pushes set due_at = ${sql.placeholder("leaseEnd")}, attempts = attempts + 1
      where id = any(array(
        select id from pushes where due_at <= ${param.now} and ${stage}
        order by due_at limit ${BATCH_SIZE} for update skip locked))
      returning *
    )
    select claimed.id, attempts, ticket_id as "ticketId", push_token_id as "pushTokenId", token,
      notification_id as "notificationId", kind, ${isShown} as shown, locale,
      array(select topic from push_opt_outs where member_id = members.id) as "topicsOff"
    from claimed
    join push_tokens on push_tokens.id = push_token_id
    join notifications on notifications.id = notification_id
    join members on members.id = recipient_id
    order by notification_id`);

  return ({ db, clock }) => {
    const now = clock.now();
    return claim(db, { now, leaseEnd: addMinutes(now, LEASE_MINUTES) });
  };
}

export const claimUnsent = claimWhere(sql`ticket_id is null`);
export const claimSent = claimWhere<ClaimedPush & { ticketId: string }>(sql`ticket_id is not null`);
