import type { Answer } from "@isego/contract";
import { getMe } from "../account";
import type { Call } from "../core";
import { seenBy } from "../core/sql";
import { sections } from "./sections";

export async function exportData(call: Call): Promise<Answer<"exportData">> {
  const values = seenBy(call);
  const data: Answer<"exportData"> = { exportedAt: values.now, account: await getMe(call) };
  // One at a time, so that an export never takes the whole pool.
  for (const [name, read] of Object.entries(sections)) data[name] = await read(call.db, values);
  return data;
}
