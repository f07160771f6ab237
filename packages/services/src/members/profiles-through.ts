import type { Page, PageQuery, Profile } from "@isego/contract";
import { members, prepared } from "@isego/database";
import { eq, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Call } from "../core";
import { newestOf, readPage } from "../core/paging";
import type { IdColumn } from "../core/sql";
import { presentProfile, profileColumns } from "./profiles";

interface Tie {
  table: PgTable;
  /** The column that names the listed member. */
  member: IdColumn;
  since: AnyPgColumn<{ data: Date; notNull: true }>;
  /** Picks the ties of `param.id`. */
  where: SQL | undefined;
}

export type ProfileList = (call: Call, input: PageQuery & { id: string }) => Promise<Page<Profile>>;

/** Lists the members at the far end of a tie, such as a follow, the latest tie first. */
export function profilesThrough(tie: Tie): ProfileList {
  const position = { createdAt: tie.since, id: tie.member };
  const findPage = prepared((db) =>
    newestOf(
      db
        .select({ profile: profileColumns, ...position })
        .from(members)
        .innerJoin(tie.table, eq(tie.member, members.id)),
      position,
      tie.where,
    ),
  );
  return async (call, input) => {
    const page = await readPage(call, findPage, input);
    return { ...page, items: page.items.map(({ profile }) => presentProfile(profile)) };
  };
}
