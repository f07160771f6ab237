import { invalidInput, type CheckedInput, type Me } from "@isego/contract";
import { members, oaths, transaction } from "@isego/database";
import { and, eq, isNull } from "drizzle-orm";
import { getMe } from "../account/get-me";
import type { Call } from "../core";
import { searchTermsOf } from "../search/terms";
import { currentCharter } from "./current-charter";

export async function swearOath(
  call: Call,
  { charterVersionId, signedName }: CheckedInput<"swearOath">,
): Promise<Me> {
  const { db, clock, viewer } = call;
  await transaction(db, async (tx) => {
    const charter = await currentCharter(tx);
    if (charter.id !== charterVersionId) throw invalidInput({ charterVersionId: "outdated" });

    await tx
      .insert(oaths)
      .values({ memberId: viewer.id, charterVersionId, signedName, signedAt: clock.now() })
      .onConflictDoNothing();
    await tx
      .update(members)
      .set({ displayName: signedName, searchTerms: searchTermsOf(signedName) })
      .where(and(eq(members.id, viewer.id), isNull(members.displayName)));
  });
  return getMe(call);
}
