import type { CheckedInput, Page, PageQuery, Profile, Space } from "@isego/contract";
import { prepared, spaceMemberships, spaces } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param } from "../core/sql";
import { profilesThrough } from "../members/profiles-through";
import { getSpace, presentSpace, spaceColumns } from "./get-space";

const findNewest = prepared((db) => newestOf(db.select(spaceColumns).from(spaces), spaces));

export async function listSpaces(call: Call, query: PageQuery): Promise<Page<Space>> {
  const page = await readPage(call, findNewest, query);
  return { ...page, items: page.items.map(presentSpace) };
}

const { memberId, spaceId, createdAt: joinedAt } = spaceMemberships;

const findLastJoined = prepared((db) =>
  newestOf(
    db
      .select({ space: spaceColumns, id: spaceId, createdAt: joinedAt })
      .from(spaceMemberships)
      .innerJoin(spaces, eq(spaces.id, spaceId)),
    { createdAt: joinedAt, id: spaceId },
    eq(memberId, param.viewerId),
  ),
);

export async function listMySpaces(call: Call, query: PageQuery): Promise<Page<Space>> {
  const page = await readPage(call, findLastJoined, query);
  return { ...page, items: page.items.map(({ space }) => presentSpace(space)) };
}

const listJoiners = profilesThrough({
  table: spaceMemberships,
  member: memberId,
  since: joinedAt,
  where: eq(spaceId, param.id),
});

export async function listSpaceMembers(
  call: Call,
  input: CheckedInput<"listSpaceMembers">,
): Promise<Page<Profile>> {
  await getSpace(call, input);
  return listJoiners(call, input);
}
