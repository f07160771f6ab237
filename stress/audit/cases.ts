import { juryRules, verdicts } from "@isego/contract";

const { jurors, majority, reporters, restDays } = juryRules;

const sitting = "jury_seats seat where case_id = cases.id and replaced_at is null";
const severity = `array_position('{${verdicts.join()}}', seat.verdict)`;

export const unsoundCases: string[] = [
  `select id as "wrong number of jurors" from cases
   where (select count(*) from ${sitting}) <> case when deadline is null then 0 else ${jurors} end`,

  `select id as "drawn too often" from cases
   where (select count(distinct drawn_at) from jury_seats where case_id = cases.id) > 1 + extended::int`,

  `select juror_id as "drawn while resting" from jury_seats one join jury_seats other using (juror_id)
   where one.id <> other.id
     and other.drawn_at - one.drawn_at between '0' and interval '${restDays * 24} hours' - '1 ms'`,

  `select id as "never closed" from cases where closed_at is null`,

  `select id as "verdict is not the votes'" from cases where verdict is distinct from (
     select seat.verdict from ${sitting} and seat.verdict is not null
     group by seat.verdict order by count(*) >= ${majority} desc, ${severity} limit 1)`,

  `select id as "too few reporters" from cases
   where (select count(*) from reports where case_id = cases.id) < ${reporters}`,

  `select one.id as "opened beside another" from cases one join cases other using (target_id)
   where one.id <> other.id and one.created_at >= other.created_at and one.created_at < other.closed_at`,

  `select one.target_id as "never opened" from reports one join reports other using (target_id)
   where one.case_id is null and other.case_id is null
     and other.created_at <= one.created_at and one.created_at < other.live_until
   group by one.id having count(*) >= ${reporters}`,

  `select id as "state is not the verdict's" from (
     select id, state::text from posts union all select id, state::text from comments
   ) items where state <> 'deleted' and state <> case
     when id in (select target_id from cases where verdict in ('hide', 'suspend7')) then 'hidden'
     else 'visible' end`,

  `select id as "suspension is not the verdict's" from members where suspended_until is distinct from (
     select max(closed_at) + interval '${juryRules.suspensionDays * 24} hours' from cases
     where author_id = members.id and verdict = 'suspend7')`,
];
