import { checkText, textRules } from "@isego/contract";
import { members } from "@isego/database";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { startTestServer, type TestServer } from "../testing/test-server";
import { testLogins, testPassword } from "./logins";
import { prepareTown } from "./prepare-town";
import { handles } from "./town/people";

/** Has the database fail the seeding at its first follow, when the members are already in. */
async function interruptSeeding({ services }: TestServer) {
  await services.db.execute("alter table follows add constraint broken check (false)");
  await expect(prepareTown(services, { seed: true })).rejects.toThrow();
  await services.db.execute("alter table follows drop constraint broken");
  expect(await services.db.$count(members)).toBe(handles.length);
}

const server = await startTestServer();
afterAll(() => server.stop());

await interruptSeeding(server);
await Promise.all([1, 2].map(() => prepareTown(server.services, { seed: true })));

async function signIn({ email }: { email: string }) {
  const { token } = await server.client().signIn({ email, password: testPassword });
  return server.client(token);
}

describe("the demo town", () => {
  it("is built whole and once, after an interruption and by two servers at a time", async () => {
    expect(await server.services.db.$count(members)).toBe(handles.length);
  });

  it("holds posts from the past that the API would have taken", async () => {
    const noor = await signIn(testLogins.visitor);
    const { items } = await noor.listDiscover({ limit: 100 });
    expect(items.length).toBeGreaterThanOrEqual(70);
    expect(items.filter(({ text }) => checkText(text ?? "", textRules.post).fault)).toEqual([]);
    expect(Date.parse(items[0].createdAt)).toBeLessThan(Date.now());
  });

  it("gives the Visitor a full feed, news, saved posts and reports at several stages", async () => {
    const noor = await signIn(testLogins.visitor);
    expect((await noor.listFeed()).nextCursor).not.toBeNull();
    expect((await noor.getBadges()).notifications).toBeGreaterThan(0);
    expect((await noor.listSavedPosts()).items).not.toEqual([]);
    const stages = (await noor.listMyReports()).items.map(({ stage }) => stage);
    expect(stages).toEqual(["deliberating", "waiting", "decided", "lapsed"]);
  });

  it("gives the Citizen a renewing subscription and a summons", async () => {
    const teo = await signIn(testLogins.citizen);
    expect(await teo.getEntitlement()).toMatchObject({ active: true, willRenew: true });
    expect((await teo.getBadges()).summons).toBe(1);
  });

  it("gives the author an open case and a decided one", async () => {
    const gus = await signIn(testLogins.author);
    expect((await gus.listMyCases()).items).toMatchObject([
      { state: "deliberating" },
      { state: "decided", verdict: "hide" },
    ]);
  });
});

describe("an interrupted seeding", () => {
  async function halfTown() {
    const other = await startTestServer();
    onTestFinished(() => other.stop());
    await interruptSeeding(other);
    return other;
  }

  it("is cleared away by a start that wants no town", async () => {
    const { services } = await halfTown();
    await prepareTown(services, { seed: false });
    expect(await services.db.$count(members)).toBe(0);
  });

  it("takes nobody with it who has joined since", async () => {
    const other = await halfTown();
    const newcomer = await other.visitor();
    await prepareTown(other.services, { seed: true });
    expect(await newcomer.getMe()).toMatchObject({ status: "active" });
  });
});
