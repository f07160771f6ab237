import type { Page, PageQuery, Profile } from "@isego/contract";
import { follows, silences } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { param, type IdColumn } from "../core/sql";
import { requireMember } from "./profiles";
import { profilesThrough, type ProfileList } from "./profiles-through";

function listFollows(from: IdColumn, to: IdColumn): ProfileList {
  const list = profilesThrough({
    table: follows,
    member: to,
    since: follows.createdAt,
    where: eq(from, param.id),
  });
  return async (call, input) => {
    await requireMember(call.db, input.id);
    return list(call, input);
  };
}

export const listFollowers = listFollows(follows.followeeId, follows.followerId);
export const listFollowing = listFollows(follows.followerId, follows.followeeId);

function listSilenced(
  kind: "mute" | "block",
): (call: Call, query: PageQuery) => Promise<Page<Profile>> {
  const list = profilesThrough({
    table: silences,
    member: silences.targetId,
    since: silences.createdAt,
    where: and(eq(silences.memberId, param.id), eq(silences.kind, kind)),
  });
  return (call, query) => list(call, { ...query, id: call.viewer.id });
}

export const listMuted = listSilenced("mute");
export const listBlocked = listSilenced("block");
