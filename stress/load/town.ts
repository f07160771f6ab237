import type { Random } from "@isego/bench/workload/random";
import type { ApiClient, ItemType } from "@isego/contract";
import type { Figures } from "../figures";
import type { Rig } from "../rig/rig";
import type { Ledger } from "./ledger";

export type Member = ApiClient & { id: string };

export interface Written {
  type: ItemType;
  id: string;
  postId: string;
  author: Member;
  /** Its name in the ledger. */
  fact: string;
}

/** The members, and what they know to exist. */
export interface Town {
  rig: Rig;
  random: Random;
  ledger: Ledger;
  figures: Figures;
  members: Member[];
  /** Members who have been deleted. */
  leaverIds: string[];
  written: Written[];
  spaceIds: string[];
  proposalIds: string[];
}

export type Action = (town: Town, member: Member) => Promise<unknown>;

const RECENT = 12;

/** One of the newest few, so that members meet on the same rows. */
export function recent<Item>({ random }: Town, items: Item[]): Item {
  return random.pick(items.slice(-RECENT));
}

let keyCount = 0;
export const newKey = (): string => `Number ${(keyCount += 1)} of the run`;
