import { maxBadgeCount, type Badges } from "@isego/contract";
import { cases, onlyRow, preparedSql } from "@isego/database";
import { sql } from "drizzle-orm";
import { sitsOn } from "../cases/case-row";
import type { Call } from "../core";
import { param, seenBy } from "../core/sql";
import { isShown } from "./is-shown";

const countBadges = preparedSql<Badges>(sql`
  select
    (select count(*)::int from (
      select from notifications
      where recipient_id = ${param.viewerId} and read_at is null and ${isShown}
      order by created_at desc limit ${maxBadgeCount}) unread
    ) as notifications,
    (select count(*)::int from jury_seats join cases on ${sitsOn(cases.id)}
      where juror_id = ${param.viewerId} and jury_seats.verdict is null and closed_at is null
    ) as summons`);

export async function getBadges(call: Call): Promise<Badges> {
  return onlyRow(await countBadges(call.db, seenBy(call)));
}
