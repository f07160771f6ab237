import {
  cases,
  comments,
  deletionRequests,
  entitlements,
  follows,
  jurySeats,
  mutedConversations,
  notifications,
  oaths,
  postRevisions,
  posts,
  prepared,
  proposals,
  proposalVotes,
  pushOptOuts,
  pushTokens,
  quotaUses,
  reactions,
  reports,
  savedPosts,
  sessions,
  silences,
  spaceMemberships,
  spaces,
  type Statement,
} from "@isego/database";
import { and, eq, getTableColumns, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { existsIn, param } from "../core/sql";
import { isShown } from "../notifications/is-shown";
import { isReadable } from "../visibility";

/** Reads just the named columns, so that a new column is never exported by accident. */
function section<Table extends PgTable>(
  table: Table,
  where: SQL | undefined,
  names: (keyof Table["$inferSelect"] & string)[],
): Statement<object[]> {
  const named = Object.entries(getTableColumns<PgTable>(table)).filter(([name]) =>
    names.includes(name),
  );
  return prepared((db) =>
    db
      .select(Object.fromEntries(named))
      .from<PgTable>(table)
      .where(where)
      .orderBy(...named.map(([, column]) => column)),
  );
}

const own = (memberId: SQLWrapper): SQL => eq(memberId, param.viewerId);

const isOwnPost = and(own(posts.authorId), isReadable(posts));
const isOwnComment = and(own(comments.authorId), isReadable(comments));
const isOwnRevision = existsIn(posts, eq(posts.id, postRevisions.postId), isOwnPost);
const isOwnToken = existsIn(
  sessions,
  eq(sessions.id, pushTokens.sessionId),
  own(sessions.memberId),
);
const isOwnNotification = and(own(notifications.recipientId), isShown);

/**
 * A member's own rows. Other members and their writing appear only as ids. A jury seat doesn't say
 * what was judged, and a Proposal comes without its tally.
 */
export const sections: Record<string, Statement<object[]>> = {
  oaths: section(oaths, own(oaths.memberId), ["charterVersionId", "signedName", "signedAt"]),
  posts: section(posts, isOwnPost, [
    "id",
    "spaceId",
    "text",
    "state",
    "hiddenUnder",
    "createdAt",
    "editedAt",
  ]),
  postRevisions: section(postRevisions, isOwnRevision, ["id", "postId", "text", "createdAt"]),
  comments: section(comments, isOwnComment, [
    "id",
    "postId",
    "parentId",
    "text",
    "state",
    "hiddenUnder",
    "createdAt",
  ]),
  reactions: section(reactions, own(reactions.memberId), ["postId", "kind"]),
  savedPosts: section(savedPosts, own(savedPosts.memberId), ["postId", "createdAt"]),
  mutedConversations: section(mutedConversations, own(mutedConversations.memberId), ["postId"]),
  follows: section(follows, own(follows.followerId), ["followeeId", "createdAt"]),
  mutesAndBlocks: section(silences, own(silences.memberId), ["targetId", "kind", "createdAt"]),

  spaces: section(spaces, own(spaces.creatorId), ["id", "name", "description", "createdAt"]),
  memberships: section(spaceMemberships, own(spaceMemberships.memberId), ["spaceId", "createdAt"]),
  proposals: section(proposals, own(proposals.authorId), [
    "id",
    "spaceId",
    "title",
    "body",
    "options",
    "closesAt",
    "createdAt",
  ]),
  proposalVotes: section(proposalVotes, own(proposalVotes.memberId), [
    "proposalId",
    "optionIndex",
    "updatedAt",
  ]),

  reports: section(reports, own(reports.reporterId), [
    "id",
    "targetType",
    "targetId",
    "articleCode",
    "note",
    "createdAt",
  ]),
  cases: section(cases, own(cases.authorId), [
    "id",
    "targetType",
    "targetId",
    "articleCode",
    "copies",
    "state",
    "verdict",
    "authorStatement",
    "createdAt",
    "closedAt",
  ]),
  jurySeats: section(jurySeats, own(jurySeats.jurorId), [
    "caseId",
    "drawnAt",
    "replacedAt",
    "verdict",
    "castAt",
  ]),

  notifications: section(notifications, isOwnNotification, ["id", "kind", "readAt", "createdAt"]),
  pushOptOuts: section(pushOptOuts, own(pushOptOuts.memberId), ["topic"]),
  pushTokens: section(pushTokens, isOwnToken, ["token"]),
  sessions: section(sessions, own(sessions.memberId), ["createdAt", "expiresAt"]),
  entitlements: section(entitlements, own(entitlements.memberId), [
    "store",
    "storeTransactionId",
    "product",
    "active",
    "expiresAt",
    "willRenew",
  ]),
  quotaUses: section(quotaUses, own(quotaUses.subject), ["quota", "expiresAt"]),
  deletionRequests: section(deletionRequests, own(deletionRequests.memberId), [
    "state",
    "eraseContent",
    "requestedAt",
    "completesAt",
  ]),
};
