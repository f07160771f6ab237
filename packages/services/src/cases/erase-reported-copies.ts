import { cases, type Transaction } from "@isego/database";
import { eq } from "drizzle-orm";

/** Erases the copies of `authorId`'s text that open cases hold. The cases stay open. */
export async function eraseReportedCopies(tx: Transaction, authorId: string): Promise<void> {
  await tx.update(cases).set({ copies: [] }).where(eq(cases.authorId, authorId));
}
