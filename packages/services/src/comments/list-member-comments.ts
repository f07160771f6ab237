import type { CheckedInput, Comment, Page } from "@isego/contract";
import { comments, prepared } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { param, seenBy } from "../core/sql";
import { requireMember } from "../members/profiles";
import { isReadable } from "../visibility";
import { commentColumns, presentPage } from "./present-comments";

const findPage = prepared((db) =>
  db
    .select(commentColumns)
    .from(comments)
    .where(
      and(
        eq(comments.authorId, param.id),
        isReadable(comments),
        newestFirst.where(comments.createdAt, comments.id),
      ),
    )
    .orderBy(newestFirst.orderBy(comments.createdAt, comments.id))
    .limit(newestFirst.limit),
);

/** A profile is opened on purpose, perhaps to report its owner, so no mute or block empties it. */
export async function listMemberComments(
  call: Call,
  { id, ...query }: CheckedInput<"listMemberComments">,
): Promise<Page<Comment>> {
  await requireMember(call.db, id);
  const rows = await findPage(call.db, { ...seenBy(call), ...newestFirst.values(query), id });
  return presentPage(call.db, toPage(rows, query.limit, newestFirst.position));
}
