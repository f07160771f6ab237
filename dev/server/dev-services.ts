import { connect } from "@isego/database";
import type { Log, Services } from "@isego/services";
import { createMailbox, type Mailbox } from "../stand-ins/mailbox";
import { createMovableClock, type MovableClock } from "../stand-ins/movable-clock";
import { createPushOutbox, type PushOutbox } from "../stand-ins/push-outbox";

/** A real database, and a stand-in for everything else. */
export interface DevServices extends Services {
  clock: MovableClock;
  mailer: Mailbox;
  pushSender: PushOutbox;
}

export async function createDevServices(databaseUrl: string, log: Log): Promise<DevServices> {
  const db = connect(databaseUrl);
  return {
    db,
    log,
    clock: await createMovableClock(db),
    mailer: createMailbox(),
    pushSender: createPushOutbox(),
    stores: { verifiers: new Map() },
  };
}
