import { preparedSql, pushes, pushTokens, transaction } from "@isego/database";
import { addMinutes } from "date-fns/addMinutes";
import { inArray, sql } from "drizzle-orm";
import type { PushReceipt, Services } from "../core";
import type { ClaimedPush } from "./claim-pushes";

// Waits double from one minute, so a push is given up after about 17 hours.
const MAX_ATTEMPTS = 11;
const RECEIPT_WAIT_MINUTES = 15;

export interface Outcome {
  push: ClaimedPush;
  /** A ticket means that its receipt is still to come. */
  result: PushReceipt | "unwanted" | { ticketId: string };
}

interface NextStep {
  id: string;
  ticketId: string | null;
  dueAt: Date;
}

const reschedule = preparedSql(sql`
  update pushes set ticket_id = step."ticketId", due_at = step."dueAt"
  from json_to_recordset(${sql.placeholder("steps")})
    as step (id uuid, "ticketId" text, "dueAt" timestamptz)
  where pushes.id = step.id`);

function nextStep({ push: { id, attempts }, result }: Outcome, now: Date): NextStep | null {
  if (attempts >= MAX_ATTEMPTS) return null;
  const wait = 2 ** (attempts - 1);
  if (result === "retry") return { id, ticketId: null, dueAt: addMinutes(now, wait) };
  if (typeof result === "string") return null;
  return { id, ...result, dueAt: addMinutes(now, Math.max(wait, RECEIPT_WAIT_MINUTES)) };
}

/** Ends a batch's lease: each push is due again later or leaves the queue, as do dead tokens. */
export async function settlePushes({ db, clock }: Services, outcomes: Outcome[]): Promise<void> {
  const steps: NextStep[] = [];
  const finishedIds: string[] = [];
  const deadTokenIds: string[] = [];
  for (const outcome of outcomes) {
    const step = nextStep(outcome, clock.now());
    if (step) steps.push(step);
    else finishedIds.push(outcome.push.id);
    if (outcome.result === "dead_token") deadTokenIds.push(outcome.push.pushTokenId);
  }

  await transaction(db, async (tx) => {
    await tx.delete(pushTokens).where(inArray(pushTokens.id, deadTokenIds));
    await tx.delete(pushes).where(inArray(pushes.id, finishedIds));
    await reschedule(tx, { steps: JSON.stringify(steps) });
  });
}
