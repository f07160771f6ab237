import { Refusal, type CheckedInput } from "@isego/contract";
import { cases, transaction } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { isHearing } from "./case-row";

export async function giveStatement(
  { db, clock, viewer }: Call,
  { id, text }: CheckedInput<"giveStatement">,
): Promise<void> {
  await transaction(db, async (tx) => {
    const [row] = await tx
      .select()
      .from(cases)
      .where(and(eq(cases.id, id), eq(cases.authorId, viewer.id)))
      .for("no key update");
    if (!row) throw new Refusal("not_found");
    if (row.authorStatement) throw new Refusal("already_stated");
    if (!isHearing(row, clock.now())) throw new Refusal("closed");

    await tx.update(cases).set({ authorStatement: text }).where(eq(cases.id, id));
  });
}
