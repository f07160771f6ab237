import { Refusal, type CheckedInput, type Space } from "@isego/contract";
import { spaces } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { getSpace } from "./get-space";
import { spaceTerms } from "./space-terms";

export async function editSpace(
  call: Call,
  { id, description }: CheckedInput<"editSpace">,
): Promise<Space> {
  const space = { ...(await getSpace(call, { id })), description };
  if (space.organiser?.id !== call.viewer.id) {
    throw new Refusal("forbidden", {}, "Only its organiser can edit a Space.");
  }
  await call.db
    .update(spaces)
    .set({ description, searchTerms: spaceTerms(space) })
    .where(eq(spaces.id, id));
  return space;
}
