import { fileURLToPath } from "node:url";
import { accounts, members } from "@isego/database";
import { desc, eq, inArray } from "drizzle-orm";
import { Eta } from "eta";
import { testLogins, testPassword } from "../seed/logins";
import { storeOutcomes } from "../stand-ins/test-store-shapes";
import type { DevServices } from "./dev-services";

const ROWS_SHOWN = 6;

const clockJumps = {
  "1 hour": 60,
  "6 hours": 360,
  "1 day": 1440,
  "2 days": 2880,
  "7 days": 10_080,
  "30 days": 43_200,
};

const templates = new Eta({ views: fileURLToPath(new URL(".", import.meta.url)) });

export async function renderDevPage(services: DevServices): Promise<string> {
  const { db, clock, mailer, pushSender, testStore } = services;
  const logins = Object.values(testLogins);
  const isTestLogin = inArray(
    accounts.email,
    logins.map(({ email }) => email),
  );
  const shown = await db
    .select({ id: members.id, name: members.displayName, email: accounts.email })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.authId))
    .orderBy(desc(isTestLogin), desc(members.createdAt))
    .limit(ROWS_SHOWN);

  return templates.render("dev-page", {
    logins: logins.filter((login) => shown.some(({ email }) => email === login.email)),
    testPassword,
    mails: mailer.read().slice(0, ROWS_SHOWN),
    pushes: pushSender.read().slice(0, ROWS_SHOWN),
    shoppers: await Promise.all(
      shown.map(async (member) => ({ ...member, ...(await testStore.account(member.id)) })),
    ),
    storeOutcomes,
    now: clock.now().toUTCString(),
    clockJumps,
  });
}
