import { cases, jurySeats, members, mutedConversations, silences } from "@isego/database";
import { eq, isNotNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { existsIn, param } from "../core/sql";

// Who may see what. Every list, search, notification and export asks here.

/** The `posts` or the `comments` table, or an alias of one. */
export type ItemTable = Record<"id" | "authorId" | "state", SQLWrapper>;

/** Someone who has never sworn has no name, and is invisible to others. */
export const isKnownMember: SQL = isNotNull(members.displayName);

/** Neither deleted nor hidden. Only a live item takes reactions, replies and reports. */
export function isLive(item: ItemTable): SQL<boolean> {
  return sql`${item.state} in ('visible', 'under_review')`;
}

/** The viewer has muted or blocked this member. */
export function isSilenced(
  memberId: SQLWrapper,
  viewerId: SQLWrapper = param.viewerId,
): SQL<boolean> {
  return existsIn(silences, eq(silences.memberId, viewerId), eq(silences.targetId, memberId));
}

export function hasMutedConversation(memberId: SQLWrapper, postId: SQLWrapper): SQL<boolean> {
  return existsIn(
    mutedConversations,
    eq(mutedConversations.memberId, memberId),
    eq(mutedConversations.postId, postId),
  );
}

/** One of the two has blocked the other. */
export function isBlockBetween(one: SQLWrapper, other: SQLWrapper = param.viewerId): SQL<boolean> {
  return existsIn(
    silences,
    sql`${silences.kind} = 'block'`,
    sql`(${silences.memberId}, ${silences.targetId}) in ((${one}, ${other}), (${other}, ${one}))`,
  );
}

/** The viewer sits on this item's open case, and may meet the item only in Case review. */
function isBeforeJuror(item: ItemTable, viewerId: SQLWrapper): SQL<boolean> {
  return sql`(${item.state} = 'under_review' and exists (
    select from ${cases} join ${jurySeats} on ${jurySeats.caseId} = ${cases.id}
    where ${cases.targetId} = ${item.id} and ${cases.closedAt} is null
      and ${jurySeats.jurorId} = ${viewerId} and ${jurySeats.replacedAt} is null))`;
}

function isOpenTo(item: ItemTable, viewerId: SQLWrapper): SQL<boolean> {
  return sql`(${isLive(item)} and not ${isBeforeJuror(item, viewerId)})`;
}

/** The viewer may read its text and know its author. Otherwise it is at most a placeholder. */
export function isReadable(item: ItemTable, viewerId: SQLWrapper = param.viewerId): SQL<boolean> {
  const isOwnHidden = sql`${item.state} = 'hidden' and ${item.authorId} is not distinct from ${viewerId}`;
  return sql`(${isOpenTo(item, viewerId)} or ${isOwnHidden})`;
}

/** It may come to the viewer unasked: in a feed, a search or a notification. */
export function isListed(item: ItemTable, viewerId: SQLWrapper = param.viewerId): SQL<boolean> {
  return sql`(${isOpenTo(item, viewerId)} and not ${isSilenced(item.authorId, viewerId)})`;
}
