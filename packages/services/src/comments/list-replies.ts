import { id, invalidInput, type CheckedInput, type Comment, type Page } from "@isego/contract";
import { comments, prepared, type Queryable } from "@isego/database";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Call } from "../core";
import { readCursor, toPage } from "../core/paging";
import { seenBy } from "../core/sql";
import { findPlace } from "./find-place";
import { requireCommentPath } from "./get-comment";
import { afterPath, isBeneath } from "./paths";
import { commentColumns, presentPage } from "./present-comments";

type Input = CheckedInput<"listReplies">;

const findPage = prepared((db) =>
  db
    .select(commentColumns)
    .from(comments)
    .where(isBeneath(sql`${sql.placeholder("path")}::uuid[]`, afterPath))
    .orderBy(comments.path)
    .limit(sql.placeholder("rowLimit")),
);

const position = z.tuple([id]);

/** The path of the reply that the caller has read up to, if any. */
async function findLastRead(db: Queryable, input: Input): Promise<string[] | undefined> {
  const [lastId] = input.cursor ? readCursor(position, input.cursor) : [input.after];
  if (!lastId) return undefined;
  const last = await findPlace(db, lastId);
  if (last?.path.includes(input.id)) return last.path;
  throw invalidInput({ [input.cursor ? "cursor" : "after"]: "invalid" });
}

export async function listReplies(call: Call, input: Input): Promise<Page<Comment>> {
  const path = await requireCommentPath(call, input.id);
  const rows = await findPage(call.db, {
    ...seenBy(call),
    path,
    afterPath: (await findLastRead(call.db, input)) ?? path,
    rowLimit: input.limit + 1,
  });
  return presentPage(
    call.db,
    toPage(rows, input.limit, (last) => [last.id]),
  );
}
