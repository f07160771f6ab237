import { addHours } from "date-fns/addHours";
import { newKey, recent, type Action } from "./town";

const options = ["Yes", "No", "Later"];

export const changeFollow: Action = ({ random, members, ledger }, member) => {
  const { id } = random.pick(members);
  const fact = `${member.id} follows ${id}`;
  return ledger.valuesOf(fact).includes("yes")
    ? ledger.write(fact, null, () => member.unfollow({ id }))
    : ledger.write(fact, "yes", () => member.follow({ id }));
};

export const foundSpace: Action = async ({ ledger, spaceIds }, member) => {
  const name = newKey();
  const space = await ledger.write(`${member.id} founded ${name}`, name, () =>
    member.createSpace({ name, idempotencyKey: name }),
  );
  if (space) spaceIds.push(space.id);
};

export const changeMembership: Action = (town, member) => {
  const id = recent(town, town.spaceIds);
  return town.random.below(3) === 0 ? member.leaveSpace({ id }) : member.joinSpace({ id });
};

export const propose: Action = async (town, member) => {
  const id = recent(town, town.spaceIds);
  await member.joinSpace({ id });
  const title = newKey();
  const closesAt = addHours(town.rig.clock.now(), 30).toISOString();
  const proposal = await town.ledger.write(`${member.id} proposed ${title}`, title, () =>
    member.createProposal({ id, title, options, closesAt, idempotencyKey: title }),
  );
  if (proposal) town.proposalIds.push(proposal.id);
};

export const vote: Action = (town, member) => {
  const id = recent(town, town.proposalIds);
  const optionIndex = town.random.below(options.length);
  return town.ledger.write(`${member.id} voted ${id}`, String(optionIndex), () =>
    member.voteOnProposal({ id, optionIndex }),
  );
};
