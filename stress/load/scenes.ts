import { juryRules, quotas } from "@isego/contract";
import { cases, deletionRequests } from "@isego/database";
import { times } from "@isego/dev/testing/times";
import { eq, lte } from "drizzle-orm";
import { until } from "../rig/until";
import { addCitizen } from "./arriving";
import { judge, report } from "./judging";
import { underLoad } from "./load";
import { foundSpace, propose } from "./organising";
import { unlessRefused } from "./retrying-client";
import type { Action, Town } from "./town";
import { post } from "./writing";

const FOUNDERS = 20;

/** Gives every action something to act on. */
export async function foundTown(town: Town): Promise<void> {
  await times(FOUNDERS, () => addCitizen(town));
  for (const act of [post, foundSpace, propose]) await act(town, town.random.pick(town.members));
}

/** Newcomers report a newcomer's post, and there are enough other newcomers for a jury. */
export async function openCase(town: Town): Promise<void> {
  const [author, reporters] = await Promise.all([
    addCitizen(town),
    times(juryRules.reporters, () => addCitizen(town)),
    times(juryRules.jurors, () => addCitizen(town)),
  ]);
  const target = await post(town, author);
  await Promise.all(reporters.map((reporter) => report(town, reporter, target)));
}

/** Leaves a case that needs only its deadline for a verdict. */
export async function tryCase(town: Town): Promise<void> {
  await openCase(town);
  const { rows } = await town.rig.db.execute<{ id: string }>(`
    select juror_id as id from jury_seats join cases on cases.id = case_id
    where closed_at is null order by drawn_at desc limit ${juryRules.jurors}`);
  const jurors = town.members.filter((member) => rows.some(({ id }) => id === member.id));
  await Promise.all(jurors.map((juror) => judge(town, juror).catch(unlessRefused)));
}

/**
 * Resolves once the cases have caught up. Call it between loads: a call that straddled the jump
 * would have lasted for hours, and could overrun a limit as no real one can.
 */
export async function passTime(town: Town, hours: number): Promise<void> {
  const { db, clock } = town.rig;
  clock.setHoursAhead(clock.hoursAhead() + hours);
  const noneDue = async (): Promise<boolean> =>
    (await db.$count(cases, lte(cases.dueAt, clock.now()))) === 0;
  await underLoad(town, until("the cases that are due", noneDue));
}

/** A member asks to be deleted, and is spared the 30 days. */
export async function deleteMember({ rig, random, members, leaverIds }: Town): Promise<void> {
  const leaver = random.pick(members);
  const isPending = eq(deletionRequests.state, "pending");
  await leaver.requestDeletion({ eraseContent: random.below(2) === 0 });
  await rig.db.update(deletionRequests).set({ completesAt: rig.clock.now() }).where(isPending);
  await until("a deletion", async () => (await rig.db.$count(deletionRequests, isPending)) === 0);
  members.splice(members.indexOf(leaver), 1);
  leaverIds.push(leaver.id);
}

const limited: [Action, { max: number }][] = [
  [post, quotas.posts],
  [(town, member) => report(town, member, town.random.pick(town.written)), quotas.reports],
  [foundSpace, quotas.spaces],
  [propose, quotas.proposals],
];

/** One member makes more calls than a day allows, all at once and on both processes. */
export async function rushLimit(town: Town): Promise<void> {
  const [act, { max }] = town.random.pick(limited);
  const member = town.random.pick(town.members);
  await times(max + 10, () => act(town, member).catch(unlessRefused));
}
