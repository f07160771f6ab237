import type { CheckedInput, Comment, Page } from "@isego/contract";
import { comments, prepared } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import { param } from "../core/sql";
import { requireMember } from "../members/profiles";
import { isReadable } from "../visibility";
import { commentColumns, presentPage } from "./present-comments";

const findPage = prepared((db) =>
  newestOf(
    db.select(commentColumns).from(comments),
    comments,
    eq(comments.authorId, param.id),
    isReadable(comments),
  ),
);

/** A profile is opened on purpose, perhaps to report its owner, so no mute or block empties it. */
export async function listMemberComments(
  call: Call,
  input: CheckedInput<"listMemberComments">,
): Promise<Page<Comment>> {
  await requireMember(call.db, input.id);
  return presentPage(call.db, await readPage(call, findPage, input));
}
