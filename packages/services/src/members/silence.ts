import { Refusal } from "@isego/contract";
import { silences, transaction } from "@isego/database";
import { and, eq } from "drizzle-orm";
import type { Call } from "../core";
import { lockMembers } from "../core/lock-members";
import { endFollow } from "./follow";
import { requireMember } from "./profiles";

type Kind = typeof silences.$inferSelect.kind;
type Action = (call: Call, input: { id: string }) => Promise<void>;

function impose(kind: Kind): Action {
  return async ({ db, clock, viewer }, { id }) => {
    if (id === viewer.id) throw new Refusal("forbidden", {}, `You can't ${kind} yourself.`);
    await transaction(db, async (tx) => {
      await lockMembers(tx, viewer.id, id);
      await requireMember(tx, id);
      await tx
        .insert(silences)
        .values({ memberId: viewer.id, targetId: id, kind, createdAt: clock.now() })
        .onConflictDoNothing();
      if (kind === "block") {
        await endFollow(tx, { followerId: viewer.id, followeeId: id });
        await endFollow(tx, { followerId: id, followeeId: viewer.id });
      }
    });
  };
}

function lift(kind: Kind): Action {
  return async ({ db, viewer }, { id }) => {
    await db
      .delete(silences)
      .where(
        and(eq(silences.memberId, viewer.id), eq(silences.targetId, id), eq(silences.kind, kind)),
      );
  };
}

export const mute = impose("mute");
export const unmute = lift("mute");
export const block = impose("block");
export const unblock = lift("block");
