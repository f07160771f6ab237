import { id, invalidInput, type Page, type PageQuery } from "@isego/contract";
import type { Statement } from "@isego/database";
import { and, desc, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Call } from "./services";
import { seenBy } from "./sql";

type Position = readonly (string | number)[];

function writeCursor(position: Position): string {
  return Buffer.from(position.join(" ")).toString("base64url");
}

/** `parts` takes the strings that `writeCursor` joined. */
export function readCursor<Parts>(parts: z.ZodType<Parts>, cursor: string): Parts {
  const parsed = parts.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
  if (!parsed.success) throw invalidInput({ cursor: "invalid" });
  return parsed.data;
}

/** Takes up to `limit + 1` rows: the spare one tells that there is a next page. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => Position,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? writeCursor(positionOf(last)) : null };
}

const END_OF_TIME = Date.UTC(9999, 0);
const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const timeAndId = z.tuple([z.coerce.number().int().min(0).max(END_OF_TIME), id]);

/** Keyset paging by time and id, for prepared queries. */
export const newestFirst = {
  where: (time: SQLWrapper, rowId: SQLWrapper): SQL =>
    sql`(${time}, ${rowId}) < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeId")})`,

  orderBy: (time: SQLWrapper, rowId: SQLWrapper): SQL => sql`${desc(time)}, ${desc(rowId)}`,

  limit: sql.placeholder("rowLimit"),

  values({ cursor, limit }: PageQuery): { beforeTime: Date; beforeId: string; rowLimit: number } {
    const [time, beforeId] = cursor ? readCursor(timeAndId, cursor) : [END_OF_TIME, LAST_ID];
    return { beforeTime: new Date(time), beforeId, rowLimit: limit + 1 };
  },

  position: (row: { createdAt: Date | string; id: string }): Position => [
    new Date(row.createdAt).getTime(),
    row.id,
  ],
};

/** Narrows a select to the page before the cursor, newest first. */
export function newestOf<Select extends PgSelect>(
  select: { $dynamic(): Select },
  { createdAt, id }: Record<"createdAt" | "id", SQLWrapper>,
  ...conditions: (SQLWrapper | undefined)[]
): Select {
  return select
    .$dynamic()
    .where(and(...conditions, newestFirst.where(createdAt, id)))
    .orderBy(newestFirst.orderBy(createdAt, id))
    .limit(newestFirst.limit);
}

/** Runs a `newestFirst` query for the viewer. The input's other fields fill its own placeholders. */
export async function readPage<Row extends { createdAt: Date | string; id: string }>(
  call: Call,
  find: Statement<Row[]>,
  input: PageQuery & { id?: string },
): Promise<Page<Row>> {
  const rows = await find(call.db, { ...input, ...seenBy(call), ...newestFirst.values(input) });
  return toPage(rows, input.limit, newestFirst.position);
}
