import { pushTopics, type CheckedInput, type PushSettings } from "@isego/contract";
import { pushOptOuts, transaction } from "@isego/database";
import { and, eq, inArray } from "drizzle-orm";
import type { Call } from "../core";

export async function getPushSettings({ db, viewer }: Call): Promise<PushSettings> {
  const optOuts = await db.select().from(pushOptOuts).where(eq(pushOptOuts.memberId, viewer.id));
  const off = new Set(optOuts.map(({ topic }) => topic));
  return Object.fromEntries(pushTopics.map((topic) => [topic, !off.has(topic)])) as PushSettings;
}

export async function updatePushSettings(
  call: Call,
  changes: CheckedInput<"updatePushSettings">,
): Promise<PushSettings> {
  const memberId = call.viewer.id;
  const turnedOn = pushTopics.filter((topic) => changes[topic] === true);
  const turnedOff = pushTopics.filter((topic) => changes[topic] === false);

  await transaction(call.db, async (tx) => {
    await tx
      .delete(pushOptOuts)
      .where(and(eq(pushOptOuts.memberId, memberId), inArray(pushOptOuts.topic, turnedOn)));
    if (turnedOff.length === 0) return;
    await tx
      .insert(pushOptOuts)
      .values(turnedOff.map((topic) => ({ memberId, topic })))
      .onConflictDoNothing();
  });
  return getPushSettings(call);
}
