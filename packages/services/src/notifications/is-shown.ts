import { mentionToken } from "@isego/contract";
import { comments, jurySeats, notifications, posts } from "@isego/database";
import { eq, not, sql, type SQL } from "drizzle-orm";
import { sitsOn } from "../cases/case-row";
import { existsIn } from "../core/sql";
import { hasMutedConversation, isListed, isLive, isReadable, isSilenced } from "../visibility";

const { recipientId } = notifications;

export const recipientIsJuror: SQL<boolean> = existsIn(
  jurySeats,
  sitsOn(notifications.caseId),
  eq(jurySeats.jurorId, recipientId),
);

// A post's jurors can't open its thread, so a comment there would lead nowhere.
const threadIsWithheld = existsIn(
  posts,
  eq(posts.id, notifications.postId),
  isLive(posts),
  not(isReadable(posts, recipientId)),
);

const commentStands = existsIn(
  comments,
  eq(comments.id, notifications.commentId),
  isListed(comments, recipientId),
  not(threadIsWithheld),
);

// Unlike a comment, a post can be edited, and lose its mention.
const postStillMentions = existsIn(
  posts,
  eq(posts.id, notifications.postId),
  isListed(posts, recipientId),
  sql`strpos(${posts.text}, format(${mentionToken("%s")}, ${recipientId})) > 0`,
);

/** The `notifications` row at hand still has something to tell. List, badge and push all ask. */
export const isShown: SQL<boolean> = sql`case
  when ${notifications.postId} is not null then
    not ${hasMutedConversation(recipientId, notifications.postId)}
    and case when ${notifications.commentId} is null then ${postStillMentions} else ${commentStands} end
  when ${notifications.kind} = 'follow' then not ${isSilenced(notifications.actorId, recipientId)}
  when ${notifications.kind} = 'summons' then ${recipientIsJuror}
  else true end`;
