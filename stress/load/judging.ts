import { verdicts } from "@isego/contract";
import { newKey, recent, type Action, type Member, type Town, type Written } from "./town";

export function report(
  town: Town,
  member: Member,
  { type, id }: Written = recent(town, town.written),
): Promise<unknown> {
  const note = newKey();
  const grounds = { targetType: type, targetId: id, articleCode: "C1", note };
  return town.ledger.write(`${member.id} reported ${note}`, id, () =>
    member.createReport({ ...grounds, idempotencyKey: note }),
  );
}

export const judge: Action = async ({ random, ledger }, member) => {
  const { items } = await member.listJuryCases();
  for (const { id } of items.filter(({ myVote }) => !myVote)) {
    const verdict = random.pick(verdicts);
    await ledger.write(`${member.id} judged ${id}`, verdict, () =>
      member.castVerdict({ id, verdict }),
    );
  }
};
