import { randomUUID } from "node:crypto";
import { createLog } from "@isego/api";
import { juryRules, type ApiClient } from "@isego/contract";
import { entitlements, members } from "@isego/database";
import type { Log } from "@isego/services";
import { addHours } from "date-fns/addHours";
import { eq } from "drizzle-orm";
import { createThrowawayDatabase } from "../database";
import { startDevServer, type DevServer } from "../server/start-dev-server";
import { TEST_STORE } from "../stand-ins/test-store-shapes";
import { checkedClient } from "./checked-client";
import { enrol, type Enrolled } from "./enrol";
import { httpClient } from "./http-client";

/** A signed-in member, who can call every route: `await mara.follow({ id: teo.id })`. */
export type TestMember = ApiClient & Enrolled;

export interface TestServer extends DevServer {
  databaseUrl: string;
  /** A client for a token, or for someone with no session. */
  client(token?: string): ApiClient;
  unsworn(): Promise<TestMember>;
  visitor(name?: string): Promise<TestMember>;
  citizen(name?: string): Promise<TestMember>;
  /** Does what a `suspend7` verdict would, without the case. */
  suspend(member: TestMember): Promise<void>;
  /** A time from now, by the server's clock. */
  inHours(hours: number): Date;
  /** Moves the clock, then runs the jobs that are due. */
  advance(time: { days?: number; hours?: number; minutes?: number }): Promise<void>;
}

/** The dev server on a free port and a database of its own, which `stop` drops. */
export async function startTestServer(log: Log = createLog("error")): Promise<TestServer> {
  const database = await createThrowawayDatabase();
  const server = await startDevServer({ databaseUrl: database.url, log, port: 0 });
  const { db, clock } = server.services;

  const inHours = (hours: number): Date => addHours(clock.now(), hours);
  const client = (token?: string): ApiClient => checkedClient(httpClient(server.url, token));

  async function unsworn(): Promise<TestMember> {
    const member = await enrol(server.services);
    return { ...client(member.token), ...member };
  }

  async function visitor(name = "Test Member"): Promise<TestMember> {
    const member = await unsworn();
    const charter = await member.getCharter();
    await member.swearOath({ charterVersionId: charter.id, signedName: name });
    return member;
  }

  return {
    ...server,
    databaseUrl: database.url,
    client,
    inHours,
    unsworn,
    visitor,
    async citizen(name) {
      const member = await visitor(name);
      await db.insert(entitlements).values({
        memberId: member.id,
        store: TEST_STORE,
        storeTransactionId: randomUUID(),
        product: "lifetime",
        active: true,
      });
      return member;
    },
    async suspend({ id }) {
      const suspendedUntil = inHours(juryRules.suspensionDays * 24);
      await db.update(members).set({ suspendedUntil }).where(eq(members.id, id));
    },
    async advance({ days = 0, hours = 0, minutes = 0 }) {
      await clock.advance((days * 24 + hours) * 60 + minutes);
      await server.jobs.runDue();
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
