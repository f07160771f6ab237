import type { CheckedInput, Page, PageQuery, Profile, Space } from "@isego/contract";
import { prepared, spaceMemberships, spaces } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { profilesThrough } from "../members/profiles";
import { getSpace, presentSpace, spaceColumns } from "./get-space";

const findNewest = prepared((db) =>
  db
    .select(spaceColumns)
    .from(spaces)
    .where(newestFirst.where(spaces.createdAt, spaces.id))
    .orderBy(newestFirst.orderBy(spaces.createdAt, spaces.id))
    .limit(newestFirst.limit),
);

export async function listSpaces(call: Call, query: PageQuery): Promise<Page<Space>> {
  const rows = await findNewest(call.db, { ...seenBy(call), ...newestFirst.values(query) });
  const page = toPage(rows, query.limit, newestFirst.position);
  return { ...page, items: page.items.map(presentSpace) };
}

const { memberId, spaceId, createdAt: joinedAt } = spaceMemberships;

const findLastJoined = prepared((db) =>
  db
    .select({ space: spaceColumns, id: spaceId, createdAt: joinedAt })
    .from(spaceMemberships)
    .innerJoin(spaces, eq(spaces.id, spaceId))
    .where(and(eq(memberId, param.viewerId), newestFirst.where(joinedAt, spaceId)))
    .orderBy(newestFirst.orderBy(joinedAt, spaceId))
    .limit(newestFirst.limit),
);

export async function listMySpaces(call: Call, query: PageQuery): Promise<Page<Space>> {
  const rows = await findLastJoined(call.db, { ...seenBy(call), ...newestFirst.values(query) });
  const page = toPage(rows, query.limit, newestFirst.position);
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
