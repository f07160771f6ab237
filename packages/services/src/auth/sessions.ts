import { randomBytes } from "node:crypto";
import { members, perObject, prepared, sessions, type Queryable } from "@isego/database";
import DataLoader from "dataloader";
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

// The subquery hides the array's length from the planner, which would otherwise replan each call.
const tokenHashesParam = sql`(select ${sql.placeholder("tokenHashes")}::text[])::text[]`;

const findSessions = prepared((db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      viewer: {
        id: members.id,
        sessionId: sessions.id,
        sworn: isSworn(members.id),
        suspendedUntil: runningSuspension,
        citizen: isCitizen(members.id),
      },
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(
      and(sql`${sessions.tokenHash} = any(${tokenHashesParam})`, gt(sessions.expiresAt, param.now)),
    ),
);

interface Session {
  expiresAt: Date;
  viewer: Viewer;
}

async function loadSessions(
  { db, clock }: Services,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const rows = await findSessions(db, { tokenHashes, now: clock.now() });
  const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
}

/**
 * Requests that arrive in one iteration of the event loop share one query. The cache is off, so a
 * sign-out or suspension applies to the next request in every process.
 */
const getSessionLoader = perObject(
  (services: Services) =>
    new DataLoader((tokenHashes: readonly string[]) => loadSessions(services, tokenHashes), {
      cache: false,
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    }),
);

/** The member behind a token, with their standing now. Using a session keeps it alive. */
export async function findViewer(services: Services, token: string): Promise<Viewer | null> {
  const session = await getSessionLoader(services).load(digest(token));
  if (!session) return null;

  const { db, clock } = services;
  const { expiresAt, viewer } = session;
  const now = clock.now();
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
