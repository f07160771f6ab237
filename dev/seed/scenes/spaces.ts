import { closeProposals, createProposal, voteOnProposal } from "@isego/services/proposals";
import { createSpace, joinSpace } from "@isego/services/spaces";
import { addHours } from "date-fns/addHours";
import { shareOut, shuffled } from "../crowd";
import { callAs, type Scene } from "../stage";
import { handles, people, type Handle } from "../town/people";
import { days, type TownProposal, type TownSpace } from "../town/shapes";
import { postScene } from "./posts";

const QUIET_MEMBERS = 14;

const otherCitizens = handles.filter((handle) => people[handle].bought && handle !== "teo");

function proposalScene({ by, ago, openFor, votes, ...text }: TownProposal, spaceId: string): Scene {
  const closed = openFor < ago;
  const options = Object.keys(votes);
  // Teo has results to read, and the open votes still to cast.
  const others = shuffled(otherCitizens, text.title);
  const voters: Handle[] = closed ? ["teo", ...others] : others;

  return {
    ago,
    async play(stage) {
      const closesAt = addHours(stage.clock.now(), openFor).toISOString();
      const { id } = await createProposal(callAs(stage, by), {
        ...text,
        id: spaceId,
        options,
        closesAt,
      });
      for (const [voter, optionIndex] of shareOut(
        voters,
        [...options.keys()],
        Object.values(votes),
      )) {
        await voteOnProposal(callAs(stage, voter), { id, optionIndex });
      }
      return closed ? [{ ago: ago - openFor, play: closeProposals.runDue }] : [];
    },
  };
}

export function spaceScene(space: TownSpace, index: number): Scene {
  const { name, description, organiser, posts, proposals } = space;
  const writers = [...posts, ...proposals].map(({ by }) => by);
  const joiners = new Set([...writers, ...shuffled(handles, name).slice(0, QUIET_MEMBERS + index)]);

  return {
    ago: days(27 - index * 2),
    async play(stage) {
      const { id } = await createSpace(callAs(stage, organiser), { name, description });
      for (const joiner of joiners) await joinSpace(callAs(stage, joiner), { id });
      return [
        ...posts.map((post) => postScene(post, id)),
        ...proposals.map((proposal) => proposalScene(proposal, id)),
      ];
    },
  };
}
