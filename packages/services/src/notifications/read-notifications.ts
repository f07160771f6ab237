import { Refusal, type Notification, type Page, type PageQuery } from "@isego/contract";
import {
  cases,
  comments,
  notifications,
  posts,
  prepared,
  proposals,
  type Queryable,
} from "@isego/database";
import { and, eq, sql } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { nameMentions } from "../items/name-mentions";
import { authorOf } from "../standing";
import { isShown, recipientIsJuror } from "./is-shown";

const excerpt = sql`case when ${notifications.commentId} is null
  then (select ${posts.text} from ${posts} where ${eq(posts.id, notifications.postId)})
  else (select ${comments.text} from ${comments} where ${eq(comments.id, notifications.commentId)}) end`;

const caseSummary = sql`select json_build_object(
    'id', ${cases.id},
    'role', case when ${eq(cases.authorId, notifications.recipientId)} then 'author'
      when ${recipientIsJuror} then 'juror' else 'reporter' end,
    'verdict', case when ${notifications.kind} = 'verdict' then ${cases.verdict} end)
  from ${cases} where ${eq(cases.id, notifications.caseId)}`;

const proposalSummary = sql`select json_build_object('id', ${proposals.id}, 'title', ${proposals.title})
  from ${proposals} where ${eq(proposals.id, notifications.proposalId)}`;

const columns = {
  id: notifications.id,
  kind: notifications.kind,
  readAt: notifications.readAt,
  createdAt: notifications.createdAt,
  actor: authorOf(notifications.actorId),
  postId: notifications.postId,
  commentId: notifications.commentId,
  text: sql<string | null>`(${excerpt})`,
  case: sql<Notification["case"]>`(${caseSummary})`,
  proposal: sql<Notification["proposal"]>`(${proposalSummary})`,
};

const isForViewer = and(eq(notifications.recipientId, param.viewerId), isShown);

const findPage = prepared((db) =>
  newestOf(db.select(columns).from(notifications), notifications, isForViewer),
);

const findOne = prepared((db) =>
  db
    .select(columns)
    .from(notifications)
    .where(and(isForViewer, eq(notifications.id, param.id))),
);

async function present(
  db: Queryable,
  rows: Awaited<ReturnType<typeof findOne>>,
): Promise<Notification[]> {
  const mentionsIn = await nameMentions(
    db,
    rows.map((row) => row.text),
  );
  return rows.map((row) => ({
    ...row,
    mentions: mentionsIn(row.text),
    readAt: row.readAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function listNotifications(call: Call, query: PageQuery): Promise<Page<Notification>> {
  const page = await readPage(call, findPage, query);
  return { ...page, items: await present(call.db, page.items) };
}

export async function getNotification(call: Call, { id }: { id: string }): Promise<Notification> {
  const [notification] = await present(call.db, await findOne(call.db, { ...seenBy(call), id }));
  if (!notification) throw new Refusal("not_found");
  return notification;
}
