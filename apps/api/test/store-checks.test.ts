import { randomUUID } from "node:crypto";
import { quotas } from "@isego/contract";
import { recheckEntitlements } from "@isego/services/entitlements";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { serverForFile, times } from "./support";

const server = await serverForFile({ info() {}, error() {} });
const { clock, db, stores } = server.services;
const { inHours } = server;
const tierOf = async (member) => (await member.getMe()).tier;

/** A store that knows one subscription, and says of it whatever the test has set. */
function scriptedStore(fields = {}) {
  const purchase = {
    storeTransactionId: randomUUID(),
    product: "yearly",
    sandbox: false,
    active: true,
    willRenew: true,
    expiresAt: inHours(100 * 24),
    ...fields,
  };
  const ask = vi.fn(async () => ({ ...purchase }));
  const proof = { store: randomUUID(), receipt: "receipt" };
  stores.verifiers.set(proof.store, { verify: ask, lookUp: ask });
  onTestFinished(() => void stores.verifiers.delete(proof.store));
  return { purchase, ask, proof };
}

async function subscriber(fields?) {
  const store = scriptedStore(fields);
  const member = await server.visitor();
  await member.claimEntitlement(store.proof);
  store.ask.mockClear();
  return { ...store, member };
}

/** Holds the store's next answer, as it is now, until the returned function is called. */
function holdNextAnswer({ ask, purchase }) {
  const answer = { ...purchase };
  return new Promise((asked) => {
    ask.mockImplementationOnce(() => new Promise((resolve) => asked(() => resolve(answer))));
  });
}

describe("asking the store again", () => {
  it("asks once a day, however many servers run the job", async () => {
    const { ask } = await subscriber();
    await server.advance({ hours: 23 });
    expect(ask).toHaveBeenCalledTimes(0);
    await clock.advance(60);
    await times(4, () => recheckEntitlements.runDue(server.services));
    expect(ask).toHaveBeenCalledTimes(1);
  });

  it("keeps a Citizen at every moment of a renewal that the store makes late", async () => {
    const { member, purchase } = await subscriber({ expiresAt: inHours(2) });
    for (let minutes = 0; minutes < 5 * 60; minutes += 10) {
      if (minutes === 4 * 60) purchase.expiresAt = inHours(365 * 24);
      await clock.advance(10);
      expect(await tierOf(member)).toBe("citizen");
      await recheckEntitlements.runDue(server.services);
    }
    expect(await member.getEntitlement()).toMatchObject({ expiresAt: purchase.expiresAt.toJSON() });
  });

  it("takes nothing away in an outage before the expiry, and recovers after it", async () => {
    const { member, purchase, ask } = await subscriber({ expiresAt: inHours(72) });
    ask.mockRejectedValue(new Error("down"));
    await server.advance({ hours: 71 });
    expect(await tierOf(member)).toBe("citizen");
    await server.advance({ hours: 1 });
    expect(await tierOf(member)).toBe("visitor");

    ask.mockResolvedValue({ ...purchase, expiresAt: inHours(365 * 24) });
    await server.advance({ minutes: 5 });
    expect(await tierOf(member)).toBe("citizen");
  });

  it("keeps a lifetime purchase that the store no longer finds", async () => {
    const { member, ask } = await subscriber({ product: "lifetime", expiresAt: null });
    ask.mockResolvedValue(null);
    await server.advance({ days: 1 });
    await server.advance({ hours: 1 });
    expect(ask).toHaveBeenCalledTimes(1);
    expect(await tierOf(member)).toBe("citizen");
  });

  it("notices a payment that recovers weeks later, and stops asking after 60 days", async () => {
    const lapsed = { active: false, expiresAt: inHours(0) };
    const [recovers, gone] = [await subscriber(lapsed), await subscriber(lapsed)];
    await server.advance({ days: 30 });
    Object.assign(recovers.purchase, { active: true, expiresAt: inHours(365 * 24) });
    await server.advance({ days: 1 });
    expect(await tierOf(recovers.member)).toBe("citizen");

    await server.advance({ days: 30 });
    gone.ask.mockClear();
    await server.advance({ days: 5 });
    expect(gone.ask).not.toHaveBeenCalled();
  });

  it("holds no connection while it waits, and lets no slow answer undo a refund", async () => {
    const store = await subscriber();
    const asked = holdNextAnswer(store);
    const checked = server.advance({ days: 1 });
    const answer = await asked;
    expect(db.$client.idleCount).toBe(db.$client.totalCount);

    await clock.advance(1);
    store.purchase.active = false;
    await store.member.claimEntitlement(store.proof);
    answer();
    await checked;
    expect(await tierOf(store.member)).toBe("visitor");
  });
});

describe("claiming", () => {
  it("asks to try again while the store is away", async () => {
    const { ask, proof } = scriptedStore();
    ask.mockRejectedValue(new Error("down"));
    const member = await server.visitor();
    await expect(member.claimEntitlement(proof)).rejects.toMatchObject({ code: "unavailable" });
  });

  it("gives a purchase that names no buyer to one of those who claim it at once", async () => {
    const { proof } = scriptedStore();
    const rivals = await times(5, () => server.visitor());
    const results = await Promise.allSettled(rivals.map((each) => each.claimEntitlement(proof)));
    expect(results.filter(({ reason }) => reason?.code === "receipt_in_use")).toHaveLength(4);
    const tiers = await Promise.all(rivals.map(tierOf));
    expect(tiers.filter((tier) => tier === "citizen")).toHaveLength(1);
  });

  it("moves a lapsed subscription to the member who buys it anew", async () => {
    const { member, purchase, proof } = await subscriber({ active: false });
    const next = await server.visitor();
    Object.assign(purchase, { active: true, buyerId: next.id.toUpperCase() });
    expect(await next.claimEntitlement(proof)).toMatchObject({ active: true });
    await server.advance({ days: 1 });
    expect(await tierOf(member)).toBe("visitor");
  });

  it("ends a subscription that another took over from, even if it is sent again", async () => {
    const { member, purchase, proof, ask } = await subscriber();
    const next = await server.visitor();
    const replaces = purchase.storeTransactionId;
    ask.mockResolvedValueOnce({ ...purchase, storeTransactionId: "next", replaces });
    expect(await next.claimEntitlement(proof)).toMatchObject({ active: true });
    expect(await member.claimEntitlement(proof)).toMatchObject({ active: false });
  });

  it("counts a sandbox purchase only while its member is listed", async () => {
    const { proof } = scriptedStore({ sandbox: true });
    const [reviewer, other] = await times(2, () => server.visitor());
    stores.sandboxMemberIds = [reviewer.id];
    await expect(other.claimEntitlement(proof)).rejects.toMatchObject({ code: "invalid_receipt" });
    expect(await reviewer.claimEntitlement(proof)).toMatchObject({ active: true });

    stores.sandboxMemberIds = [];
    await server.advance({ days: 1 });
    expect(await tierOf(reviewer)).toBe("visitor");
  });
});

describe("the limit on receipt checks", () => {
  const { max, minutes } = quotas.receiptChecks;

  /** Sends `claimCount` concurrent claims, for one new member, of a receipt that the store rejects. */
  async function sendInvalidClaims(claimCount: number) {
    const { ask: verify, proof, purchase } = scriptedStore();
    const member = await server.visitor();
    verify.mockResolvedValue(null);
    const errors = await times(claimCount, () =>
      member.claimEntitlement(proof).catch((error) => error),
    );
    verify.mockResolvedValue(purchase);
    return { member, proof, verify, errors };
  }

  it("refuses a claim past the limit without calling the store", async () => {
    const { verify, errors } = await sendInvalidClaims(max + 1);

    expect(verify).toHaveBeenCalledTimes(max);
    expect(errors.filter(({ code }) => code === "rate_limited")).toMatchObject([
      { details: { limit: "receiptChecks", retryAt: expect.any(String) } },
    ]);
  });

  it("accepts a claim again once the window has passed", async () => {
    const { member, proof } = await sendInvalidClaims(max);
    await clock.advance(minutes);

    expect(await member.claimEntitlement(proof)).toMatchObject({ active: true });
  });

  it("is counted for each member separately", async () => {
    const { proof } = await sendInvalidClaims(max);
    const otherMember = await server.visitor();

    expect(await otherMember.claimEntitlement(proof)).toMatchObject({ active: true });
  });
});
