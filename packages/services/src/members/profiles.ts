import { Refusal, type Profile } from "@isego/contract";
import { follows, members, prepared, silences, type Queryable } from "@isego/database";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Call } from "../core";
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
