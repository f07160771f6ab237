import type { Locale } from "@isego/contract";
import { accounts, members, newId, type Transaction } from "@isego/database";

interface NewMember {
  email: string;
  passwordHash: string;
  locale: Locale;
}

/** Gives the new member's id. */
export async function createMember(
  tx: Transaction,
  { email, passwordHash, locale }: NewMember,
  now: Date,
): Promise<string> {
  const authId = newId();
  const id = newId();
  await tx.insert(accounts).values({ id: authId, email, passwordHash });
  await tx.insert(members).values({ id, authId, locale, createdAt: now });
  return id;
}
