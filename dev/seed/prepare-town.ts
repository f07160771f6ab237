import {
  accounts,
  advisoryLock,
  deletionRequests,
  members,
  transaction,
  type Database,
} from "@isego/database";
import { notLike } from "drizzle-orm";
import type { DevServices } from "../server/dev-services";
import { buildTown } from "./build-town";

// Building takes many transactions. This table exists for just as long, so one that is found at a
// start marks a half town.
const SCAFFOLD = "dev.town_under_construction";

async function clearHalfTown(db: Database): Promise<void> {
  const found = await db.execute(`select where to_regclass('${SCAFFOLD}') is not null`);
  if (found.rowCount === 0) return;

  // Another kind of server may have taken members in since, and what they wrote must stay.
  const newcomers = await db.$count(accounts, notLike(accounts.email, "%@isego.test"));
  if (newcomers === 0) await db.execute("truncate accounts, quota_uses, dev.store_sales cascade");
  await db.execute(`drop table ${SCAFFOLD}`);
}

/** A database whose members have all been deleted still holds what they wrote. */
async function wasEverUsed(db: Database): Promise<boolean> {
  return (await db.$count(members)) + (await db.$count(deletionRequests)) > 0;
}

/** Clears away an interrupted seeding and, if asked, builds the demo town in an unused database. */
export async function prepareTown(
  services: DevServices,
  { seed }: { seed: boolean },
): Promise<void> {
  const { db } = services;
  // The transaction only holds the lock, which makes servers that start together take turns.
  await transaction(db, async (tx) => {
    await tx.execute("set local idle_in_transaction_session_timeout = 0");
    await advisoryLock(tx, "demo town");
    await clearHalfTown(db);
    if (!seed || (await wasEverUsed(db))) return;

    console.log("Building the demo town…");
    await db.execute(`create table ${SCAFFOLD} ()`);
    await buildTown(services);
    await db.execute(`drop table ${SCAFFOLD}`);
  });
}
