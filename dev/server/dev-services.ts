import { connect, type PoolOptions } from "@isego/database";
import type { Log, Services } from "@isego/services";
import { createMailbox, type Mailbox } from "../stand-ins/mailbox";
import { createMovableClock, type MovableClock } from "../stand-ins/movable-clock";
import { createPushOutbox, type PushOutbox } from "../stand-ins/push-outbox";
import { createTestStore, type TestStore } from "../stand-ins/test-store";
import { TEST_STORE } from "../stand-ins/test-store-shapes";

/** A real database, and a stand-in for everything else. */
export interface DevServices extends Services {
  clock: MovableClock;
  mailer: Mailbox;
  pushSender: PushOutbox;
  testStore: TestStore;
}

/** Patient with the database unless told otherwise, so that a busy machine fails no test. */
export async function createDevServices(
  databaseUrl: string,
  log: Log,
  pool: PoolOptions = { patient: true },
): Promise<DevServices> {
  const db = connect(databaseUrl, pool);
  const clock = await createMovableClock(db);
  const testStore = await createTestStore(db, clock);
  return {
    db,
    log,
    clock,
    mailer: createMailbox(),
    pushSender: createPushOutbox(),
    testStore,
    stores: { verifiers: new Map([[TEST_STORE, testStore]]) },
  };
}
