import { Refusal, type Answer, type Comment } from "@isego/contract";
import { comments, onlyRow, prepared } from "@isego/database";
import { and, eq, or } from "drizzle-orm";
import type { Call } from "../core";
import { isAnyOf, param, seenBy } from "../core/sql";
import { isInThread } from "../items/count-comment";
import { isReadable } from "../visibility";
import { commentColumns, presentComments } from "./present-comments";

const findPath = prepared((db) =>
  db
    .select({ path: comments.path })
    .from(comments)
    .where(and(eq(comments.id, param.id), or(isInThread, isReadable(comments)))),
);

const findOutermostFirst = prepared((db) =>
  db.select(commentColumns).from(comments).where(isAnyOf(comments.id)).orderBy(comments.depth),
);

async function readComments(call: Call, ids: string[]): Promise<Comment[]> {
  return presentComments(call.db, await findOutermostFirst(call.db, { ...seenBy(call), ids }));
}

/** The path of a comment that the viewer can open, if only as a placeholder. */
export async function requireCommentPath({ db, viewer }: Call, id: string): Promise<string[]> {
  const [comment] = await findPath(db, { id, viewerId: viewer.id });
  if (!comment) throw new Refusal("not_found");
  return comment.path;
}

export async function getComment(
  call: Call,
  { id }: { id: string },
): Promise<Answer<"getComment">> {
  const line = await readComments(call, await requireCommentPath(call, id));
  return { ...onlyRow(line.slice(-1)), ancestors: line.slice(0, -1) };
}

/** The answer to a write. A repeated send gets its comment even if that is deleted by now. */
export async function getWrittenComment(call: Call, id: string): Promise<Comment> {
  return onlyRow(await readComments(call, [id]));
}
