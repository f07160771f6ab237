import { Refusal, type Page, type PageQuery, type Profile } from "@isego/contract";
import { follows, members, prepared, silences, type Queryable } from "@isego/database";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Call } from "../core";
import { newestFirst, toPage } from "../core/paging";
import { existsIn, param, seenBy } from "../core/sql";
import { tierOf } from "../standing";
import { isKnownMember } from "../visibility";

const silencedByViewer = (kind: "mute" | "block"): SQL<boolean> =>
  existsIn(
    silences,
    eq(silences.memberId, param.viewerId),
    eq(silences.targetId, members.id),
    eq(silences.kind, kind),
  );

/** Select these from `members` where `isKnownMember`, and hand each row to `presentProfile`. */
export const profileColumns = {
  id: members.id,
  displayName: sql<string>`${members.displayName}`,
  tier: tierOf(members.id),
  bio: members.bio,
  createdAt: members.createdAt,
  followerCount: members.followerCount,
  followingCount: members.followingCount,
  postCount: members.postCount,
  following: existsIn(
    follows,
    eq(follows.followerId, param.viewerId),
    eq(follows.followeeId, members.id),
  ),
  followsYou: existsIn(
    follows,
    eq(follows.followerId, members.id),
    eq(follows.followeeId, param.viewerId),
  ),
  muted: silencedByViewer("mute"),
  blocked: silencedByViewer("block"),
};

export function presentProfile(row: Omit<Profile, "createdAt"> & { createdAt: Date }): Profile {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

const isAskedFor = and(eq(members.id, param.id), isKnownMember);
const findProfile = prepared((db) => db.select(profileColumns).from(members).where(isAskedFor));
const findMember = prepared((db) => db.select({ id: members.id }).from(members).where(isAskedFor));

export async function getProfile(call: Call, { id }: { id: string }): Promise<Profile> {
  const [row] = await findProfile(call.db, { ...seenBy(call), id });
  if (!row) throw new Refusal("not_found");
  return presentProfile(row);
}

export async function requireMember(db: Queryable, id: string): Promise<void> {
  const [member] = await findMember(db, { id });
  if (!member) throw new Refusal("not_found");
}

interface Tie {
  table: PgTable;
  /** The column that names the listed member. */
  member: AnyPgColumn;
  since: AnyPgColumn<{ data: Date; notNull: true }>;
  /** Picks the ties of `param.id`. */
  where: SQL | undefined;
}

export type ProfileList = (call: Call, input: PageQuery & { id: string }) => Promise<Page<Profile>>;

/** Lists the members at the far end of a tie, such as a follow, the latest tie first. */
export function profilesThrough(tie: Tie): ProfileList {
  const findPage = prepared((db) =>
    db
      .select({ profile: profileColumns, since: tie.since })
      .from(members)
      .innerJoin(tie.table, eq(tie.member, members.id))
      .where(and(tie.where, newestFirst.where(tie.since, tie.member)))
      .orderBy(newestFirst.orderBy(tie.since, tie.member))
      .limit(newestFirst.limit),
  );
  return async (call, { id, ...query }) => {
    const rows = await findPage(call.db, { ...seenBy(call), ...newestFirst.values(query), id });
    const page = toPage(rows, query.limit, ({ since, profile }) =>
      newestFirst.position({ createdAt: since, id: profile.id }),
    );
    return { ...page, items: page.items.map(({ profile }) => presentProfile(profile)) };
  };
}
