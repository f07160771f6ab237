import type { Input, Verdict } from "@isego/contract";
import { cases, entitlements, jurySeats } from "@isego/database";
import type { TestMember, TestServer } from "@isego/dev/testing/test-server";
import { and, eq, isNull } from "drizzle-orm";
import { beforeEach } from "vitest";
import { times } from "./support";

type Target = { id: string; postId?: string };

export const insult = "Anyone who voted for this is an idiot.";

export const report = (
  reporter: TestMember,
  target: Target,
  rest?: Partial<Input<"createReport">>,
) =>
  reporter.createReport({
    targetType: target.postId ? "comment" : "post",
    targetId: target.id,
    articleCode: "C1",
    note: "Insults the neighbours.",
    ...rest,
  });

/** The first jurors cast these votes; the rest stay away. */
export const vote = (jurors: TestMember[], id: string, votes: Verdict[]) =>
  Promise.all(votes.map((verdict, seat) => jurors[seat].castVerdict({ id, verdict })));

export const unanimous = (verdict: Verdict): Verdict[] => Array(5).fill(verdict);

export const notifiedKinds = async (member: TestMember) =>
  (await member.listNotifications()).items.map(({ kind }) => kind);

/** Helpers for staging cases. Each test starts with no Citizen to draw and no case pending. */
export function courtOf(server: TestServer) {
  const { db } = server.services;

  beforeEach(async () => {
    await db.delete(entitlements);
    await db.update(cases).set({ dueAt: null });
  });

  const citizens = (count: number) => times(count, () => server.citizen());

  async function reportThrice(target: Target) {
    const reporters = await times(3, () => server.visitor());
    for (const reporter of reporters) await report(reporter, target);
    return reporters;
  }

  /** Who of `pool` sits on the case now. */
  async function seated(caseId: string, pool: TestMember[]) {
    const seats = await db
      .select()
      .from(jurySeats)
      .where(and(eq(jurySeats.caseId, caseId), isNull(jurySeats.replacedAt)));
    return pool.filter(({ id }) => seats.some(({ jurorId }) => jurorId === id));
  }

  async function publish(text = insult) {
    const author = await server.visitor("Jon Adeyo");
    return { author, post: await author.createPost({ text }) };
  }

  async function accuse(author: TestMember, target: Target) {
    const reporters = await reportThrice(target);
    const [{ id }] = (await author.listMyCases()).items;
    return { id, reporters };
  }

  /** A case on a new post, drawn from whatever Citizens there are. */
  async function openCase() {
    const { author, post } = await publish();
    return { author, post, ...(await accuse(author, post)) };
  }

  /** A case with its five jurors. */
  async function trial() {
    const jurors = await citizens(5);
    return { jurors, ...(await openCase()) };
  }

  /** A case whose first deadline has passed with these votes. */
  async function tried(votes: Verdict[]) {
    const staged = await trial();
    await vote(staged.jurors, staged.id, votes);
    await server.advance({ hours: 48 });
    return staged;
  }

  /** Rounded, since the dev clock keeps running during a test. */
  const hoursUntil = (instant?: string | null) =>
    Math.round((Date.parse(instant ?? "") - server.services.clock.now().getTime()) / 3_600_000);

  return { accuse, citizens, hoursUntil, openCase, publish, seated, trial, tried };
}
