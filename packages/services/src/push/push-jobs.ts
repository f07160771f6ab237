import { pushTopicOf } from "@isego/contract";
import type { Job, PushSender, Services } from "../core";
import { claimSent, claimUnsent, type ClaimedPush } from "./claim-pushes";
import { settlePushes, type Outcome } from "./settle-pushes";
import { writeMessage } from "./write-message";

interface Stage<Push> {
  name: string;
  claim(services: Services): Promise<Push[]>;
  ask(sender: PushSender, batch: Push[]): Promise<Outcome[]>;
  /** What becomes of a push when the push service can't be asked. */
  inOutage(push: Push): Outcome;
}

function batchJob<Push>({ name, claim, ask, inOutage }: Stage<Push>): Job {
  return {
    name,
    async runDue(services, stopping) {
      for (let reachable = true; reachable && !stopping?.aborted;) {
        const batch = await claim(services);
        if (batch.length === 0) return;
        const outcomes = await ask(services.pushSender, batch).catch((error: unknown) => {
          services.log.error("push service failed", error, { job: name });
          reachable = false;
          return batch.map(inOutage);
        });
        await settlePushes(services, outcomes);
      }
    },
  };
}

function isWanted({ shown, topicsOff, kind }: ClaimedPush): boolean {
  return shown && !topicsOff.includes(pushTopicOf[kind]);
}

export const sendPushes: Job = batchJob({
  name: "send pushes",
  claim: claimUnsent,
  async ask(sender, batch) {
    const wanted = batch.filter(isWanted);
    const tickets = wanted.length > 0 ? await sender.send(wanted.map(writeMessage)) : [];
    const ticketOf = new Map(wanted.map((push, index) => [push, tickets[index]]));
    return batch.map((push) => {
      const ticket = ticketOf.get(push);
      if (!ticket) return { push, result: "unwanted" };
      return { push, result: "failure" in ticket ? ticket.failure : ticket };
    });
  },
  inOutage: (push) => ({ push, result: "retry" }),
});

export const readPushReceipts: Job = batchJob({
  name: "read push receipts",
  claim: claimSent,
  async ask(sender, batch) {
    const receipts = await sender.readReceipts(batch.map((push) => push.ticketId));
    return batch.map((push) => ({
      push,
      result: receipts.get(push.ticketId) ?? { ticketId: push.ticketId },
    }));
  },
  inOutage: (push) => ({ push, result: { ticketId: push.ticketId } }),
});
