import { requireAccess, type CheckedInput, type Me } from "@isego/contract";
import { members } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { searchTermsOf } from "../search/terms";
import { getMe } from "./get-me";

export async function updateMe(call: Call, changes: CheckedInput<"updateMe">): Promise<Me> {
  const { displayName, bio, locale } = changes;
  // `locale` belongs to Settings, which needs no oath. `displayName` and `bio` need one.
  const editsProfile = displayName !== undefined || bio !== undefined;
  if (editsProfile) requireAccess("sworn", call.viewer);

  if (editsProfile || locale) {
    await call.db
      .update(members)
      .set({ displayName, bio, locale, searchTerms: displayName && searchTermsOf(displayName) })
      .where(eq(members.id, call.viewer.id));
  }
  return getMe(call);
}
