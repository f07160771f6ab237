import { quotaUses, signInCodes, type Transaction } from "@isego/database";
import { eq } from "drizzle-orm";
import { digest } from "../core/digest";

/** Erases what signing in has left behind about an email address, apart from the account. */
export async function forgetAddress(tx: Transaction, email: string): Promise<void> {
  await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  await tx.delete(quotaUses).where(eq(quotaUses.subject, digest(email)));
}
