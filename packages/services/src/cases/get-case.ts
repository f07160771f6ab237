import { Refusal, type Case } from "@isego/contract";
import type { Call } from "../core";
import { findAuthorCase } from "./author-cases";
import { findJurorCase } from "./juror-cases";

export async function getCase(call: Call, { id }: { id: string }): Promise<Case> {
  const found = (await findJurorCase(call, id)) ?? (await findAuthorCase(call, id));
  if (!found) throw new Refusal("not_found");
  return found;
}
