import { Refusal, type CheckedInput } from "@isego/contract";
import { cases, jurySeats, transaction } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { isHearing, sitsOn } from "./case-row";

export async function castVerdict(
  { db, clock, viewer }: Call,
  { id, verdict }: CheckedInput<"castVerdict">,
): Promise<void> {
  await transaction(db, async (tx) => {
    const [seat] = await tx
      .select({
        id: jurySeats.id,
        verdict: jurySeats.verdict,
        deadline: cases.deadline,
        closedAt: cases.closedAt,
      })
      .from(cases)
      .innerJoin(jurySeats, sitsOn(cases.id))
      .where(and(eq(cases.id, id), eq(jurySeats.jurorId, viewer.id)))
      .for("no key update");
    const now = clock.now();
    if (!seat) throw new Refusal("not_found");
    if (seat.verdict) throw new Refusal("already_voted");
    if (!isHearing(seat, now)) throw new Refusal("closed");

    await tx.update(jurySeats).set({ verdict, castAt: now }).where(eq(jurySeats.id, seat.id));
  });
}
