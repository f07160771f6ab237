import assert from "node:assert/strict";
import { defaultLocale } from "@isego/contract";
import { transaction } from "@isego/database";
import { updateMe } from "@isego/services/account";
import { createMember, findViewer, openSession, signOut } from "@isego/services/auth";
import { currentCharter, swearOath } from "@isego/services/charter";
import { claimEntitlement } from "@isego/services/entitlements";
import { follow } from "@isego/services/members";
import { listNotifications, markRead } from "@isego/services/notifications";
import { shuffled } from "../crowd";
import { callAs, idOf, type Scene, type Stage } from "../stage";
import { followedByGus, followedByNoor, followersOfGus } from "../town/follows";
import { handles, people, type Handle } from "../town/people";
import { days } from "../town/shapes";

const USUAL_FOLLOWS = 6;

async function arrive(stage: Stage, handle: Handle, passwordHash: string): Promise<void> {
  const {
    name,
    bio,
    bought,
    email = `${handle}@isego.test`,
    locale = defaultLocale,
  } = people[handle];
  const { db, clock, testStore } = stage;

  const id = await transaction(db, (tx) =>
    createMember(tx, { email, passwordHash, locale }, clock.now()),
  );
  const viewer = await findViewer(stage, await openSession(db, id, clock.now()));
  assert(viewer);
  stage.arrived.set(handle, { ...viewer, sworn: true, citizen: bought !== undefined });

  const call = callAs(stage, handle);
  await swearOath(call, { charterVersionId: (await currentCharter(db)).id, signedName: name });
  await updateMe(call, { bio });
  if (bought) {
    const sale = await testStore.sell(id, bought);
    await claimEntitlement(call, sale.proof);
    await testStore.finish(sale.storeTransactionId);
  }
  await signOut(call);
}

function followedBy(handle: Handle): Handle[] {
  if (handle === "noor") return followedByNoor;
  if (handle === "gus") return followedByGus;
  const others = handles.filter((other) => other !== handle && other !== "gus");
  const some = shuffled(others, handle).slice(0, USUAL_FOLLOWS);
  return followersOfGus.includes(handle) ? [...some, "gus"] : some;
}

async function followOthers(stage: Stage, handle: Handle): Promise<void> {
  for (const other of followedBy(handle)) {
    await follow(callAs(stage, handle), { id: idOf(stage, other) });
  }
}

async function readNotifications(stage: Stage, handle: Handle): Promise<void> {
  const call = callAs(stage, handle);
  const [latest] = (await listNotifications(call, { limit: 1 })).items;
  if (latest) await markRead(call, { id: latest.id, andOlder: true });
}

/** People arrive over half a year, follow each other, and last read their news a day ago. */
export function memberScenes(passwordHash: string): Scene[] {
  return handles.flatMap((handle, index): Scene[] => [
    { ago: days(200 - index * 4), play: (stage) => arrive(stage, handle, passwordHash) },
    { ago: days(28, -index * 16), play: (stage) => followOthers(stage, handle) },
    { ago: days(1), play: (stage) => readNotifications(stage, handle) },
  ]);
}
