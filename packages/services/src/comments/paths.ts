import { comments } from "@isego/database";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { isInThread } from "../items/count-comment";

/** Sorts after every path, and after everything beneath a path when it is appended to it. */
export const LAST_PATH = "{ffffffff-ffff-ffff-ffff-ffffffffffff}";

/** The path of the row that a page starts just past. */
export const afterPath: SQL = sql`(${sql.placeholder("afterPath")}::uuid[])`;

/** The thread's rows beneath the comment at `path` and past `after`: one range of an index. */
export function isBeneath(path: SQLWrapper, after: SQLWrapper = path): SQL<boolean> {
  return sql`${comments.depth} > 0 and ${isInThread}
    and ${comments.path} > ${after} and ${comments.path} < (${path} || ${LAST_PATH}::uuid[])`;
}
