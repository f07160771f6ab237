import assert from "node:assert/strict";
import { mentionToken, type ItemType } from "@isego/contract";
import type { Call, Services, Viewer } from "@isego/services";
import type { DevServices } from "../server/dev-services";
import { createTestStore, type TestStore } from "../stand-ins/test-store";
import type { Handle } from "./town/people";
import type { Label } from "./town/shapes";

const HOUR_MS = 60 * 60 * 1000;

/** The real services, on a clock that stands in the town's past. */
export interface Stage extends Services {
  testStore: TestStore;
  arrived: Map<Handle, Viewer>;
  labelled: Map<Label, { type: ItemType; id: string; by: Handle }>;
  setTime(hoursAgo: number): void;
}

/** Something that happened so many hours ago. */
export interface Scene {
  ago: number;
  /** Gives the scenes that follow from it, such as a post's comments. */
  play(stage: Stage): Promise<Scene[] | void>;
}

export async function createStage(services: DevServices): Promise<Stage> {
  const present = services.clock.now().getTime();
  let time = present;
  const clock = { now: (): Date => new Date(time) };
  return {
    ...services,
    clock,
    testStore: await createTestStore(services.db, clock),
    arrived: new Map(),
    labelled: new Map(),
    setTime(hoursAgo) {
      time = present - hoursAgo * HOUR_MS;
    },
  };
}

/** Plays scenes, and all that follow from them, oldest first. */
export async function perform(stage: Stage, scenes: Scene[]): Promise<void> {
  const waiting = [...scenes];
  for (;;) {
    const scene = waiting.sort((one, other) => other.ago - one.ago).shift();
    if (!scene) return;
    stage.setTime(scene.ago);
    waiting.push(...((await scene.play(stage)) ?? []));
  }
}

export function callAs(stage: Stage, handle: Handle): Call {
  const viewer = stage.arrived.get(handle);
  assert(viewer, `Nobody called ${handle} has arrived in the town`);
  return { ...stage, viewer };
}

export const idOf = (stage: Stage, handle: Handle): string => callAs(stage, handle).viewer.id;

export function withMentions(stage: Stage, text: string): string {
  return text.replace(/@\{(\w+)\}/g, (_mention, handle: Handle) =>
    mentionToken(idOf(stage, handle)),
  );
}
