import { randomBytes } from "node:crypto";
import { members, prepared, sessions, type Queryable } from "@isego/database";
import { addHours } from "date-fns/addHours";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Call, Services, Viewer } from "../core";
import { digest } from "../core/digest";
import { param } from "../core/sql";
import { isCitizen, isSworn, runningSuspension } from "../standing";

const TOKEN_BYTES = 32;
const IDLE_HOURS = 90 * 24;

/** Gives the new session's token. Only its hash is kept. */
export async function openSession(db: Queryable, memberId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await db.insert(sessions).values({
    memberId,
    tokenHash: digest(token),
    createdAt: now,
    expiresAt: addHours(now, IDLE_HOURS),
  });
  return token;
}

const findSession = prepared((db) =>
  db
    .select({
      id: members.id,
      sessionId: sessions.id,
      sworn: isSworn(members.id),
      suspendedUntil: runningSuspension,
      citizen: isCitizen(members.id),
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), gt(sessions.expiresAt, param.now)),
    ),
);

/** The member behind a token, with their standing now. Using a session keeps it alive. */
export async function findViewer({ db, clock }: Services, token: string): Promise<Viewer | null> {
  const now = clock.now();
  const [session] = await findSession(db, { tokenHash: digest(token), now });
  if (!session) return null;

  const { expiresAt, ...viewer } = session;
  // At most once an hour, so that reading stays free of writes.
  if (expiresAt < addHours(now, IDLE_HOURS - 1)) {
    await db
      .update(sessions)
      .set({ expiresAt: addHours(now, IDLE_HOURS) })
      .where(eq(sessions.id, viewer.sessionId));
  }
  return viewer;
}

export async function signOut({ db, viewer }: Call): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, viewer.sessionId));
}
