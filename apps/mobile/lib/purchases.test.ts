import { Refusal } from "@isego/contract";
import { createTestBilling } from "@isego/dev/app/test-billing";
import { createTestStore } from "@isego/dev/stand-ins/test-store";
import { storeRemote } from "@isego/dev/testing/store-remote";
import { startTestServer } from "@isego/dev/testing/test-server";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { buy, restorePurchases, sendUnfinished, watchPurchases } from "./purchases";

const server = await startTestServer();
afterAll(() => server.stop());
const store = storeRemote(server.url);
const patiently = { timeout: 30_000 };

/** A fresh install of the app, signed in as this member. */
function install(member, openUrl = vi.fn()) {
  const billing = createTestBilling(server.url, openUrl);
  onTestFinished(billing.connect(member.id, () => {}));
  return { billing, api: member };
}

const failingWith = (error) => ({ claimEntitlement: () => Promise.reject(error) });

describe("buying", () => {
  it("makes a Citizen, and then finishes the purchase", async () => {
    const mara = await server.visitor();
    const app = install(mara);
    expect(await buy(app, "yearly")).toBe("granted");
    expect(await mara.getEntitlement()).toMatchObject({ active: true, willRenew: true });
    await expect.poll(() => app.billing.getUnfinished(), patiently).toEqual([]);
  });

  it("changes nothing when the buyer cancels or the store refuses", async () => {
    const mara = await server.visitor();
    await store.setOutcome(mara.id, "cancel");
    expect(await buy(install(mara), "yearly")).toBe("cancelled");
    await store.setOutcome(mara.id, "fail");
    await expect(buy(install(mara), "yearly")).rejects.toMatchObject({ reason: "refused" });
    expect(await mara.getMe()).toMatchObject({ tier: "visitor" });
    expect(await buy(install(await server.visitor()), "yearly")).toBe("granted");
  });

  it("gives up on a store that stalls", async () => {
    const mara = await server.visitor();
    await store.setOutcome(mara.id, "stall");
    vi.useFakeTimers();
    const buying = buy(install(mara), "yearly");
    vi.advanceTimersByTime(15_000).useRealTimers();
    await expect(buying).rejects.toMatchObject({ reason: "slow" });
  });

  it("grants a pending purchase only once it is approved", async () => {
    const mara = await server.visitor();
    const [app, onGranted] = [install(mara), vi.fn()];
    onTestFinished(watchPurchases(app, mara.id, onGranted));
    await store.setOutcome(mara.id, "pending");
    expect(await buy(app, "lifetime")).toBe("pending");
    expect(await restorePurchases(app)).toBe(false);

    await store.trigger(mara.id, "approve");
    await vi.waitFor(() => expect(onGranted).toHaveBeenCalled(), patiently);
    expect(await mara.getMe()).toMatchObject({ tier: "citizen" });
  });

  it.each([new Error("offline"), new Refusal("unavailable")])(
    "sends at the next start what was paid for but met %s",
    async (error) => {
      const mara = await server.visitor();
      const cutOff = { ...install(mara), api: failingWith(error) };
      expect(await buy(cutOff, "lifetime")).toBe("undelivered");
      expect(await sendUnfinished(cutOff)).toBe(false);

      await new Promise((granted) => watchPurchases(install(mara), mara.id, granted));
      expect(await mara.getMe()).toMatchObject({ tier: "citizen" });
    },
  );

  it("leaves unfinished a purchase whose proof the server refuses", async () => {
    const refusal = new Refusal("receipt_in_use");
    const app = { ...install(await server.visitor()), api: failingWith(refusal) };
    const finish = vi.spyOn(app.billing, "finish");
    await expect(buy(app, "yearly")).rejects.toBe(refusal);
    await expect(restorePurchases(app)).rejects.toBe(refusal);
    expect(finish).not.toHaveBeenCalled();
  });

  it("counts as granted even if the store can't be told so", async () => {
    const app = install(await server.visitor());
    vi.spyOn(app.billing, "finish").mockRejectedValue(new Error("disconnected"));
    expect(await buy(app, "yearly")).toBe("granted");
  });
});

describe("restoring", () => {
  it("finds lifetime after a reinstall, though another purchase is refused", async () => {
    const mara = await server.visitor();
    const refused = await store.issueReceipt(mara.id, "yearly");
    await store.issueReceipt(mara.id, "lifetime");
    const claimEntitlement = (proof) =>
      mara.claimEntitlement(proof.receipt === refused.receipt ? { ...proof, receipt: "?" } : proof);

    expect(await restorePurchases({ ...install(mara), api: { claimEntitlement } })).toBe(true);
    expect(await mara.getMe()).toMatchObject({ citizenSource: "lifetime", citizenUntil: null });
  });

  it("finds nothing once a subscription has expired", async () => {
    const mara = await server.visitor();
    await buy(install(mara), "yearly");
    await store.trigger(mara.id, "expire");
    expect(await mara.getMe()).toMatchObject({ tier: "visitor" });
    expect(await restorePurchases(install(mara))).toBe(false);
  });
});

describe("the test store", () => {
  it("opens a page on which the subscription can be cancelled", async () => {
    const [mara, openUrl] = [await server.visitor(), vi.fn()];
    const app = install(mara, openUrl);
    await buy(app, "yearly");
    await app.billing.openManagement();

    const body = new URLSearchParams({ event: "stop_renewing" });
    const page = await fetch(openUrl.mock.lastCall[0], { method: "POST", body });
    expect(await page.text()).toContain("yearly: ends on");
    expect(await mara.getEntitlement()).toMatchObject({ active: true, willRenew: false });
  });

  it("remembers a subscription through a restart, and renews it each year", async () => {
    const mara = await server.visitor();
    await buy(install(mara), "yearly");
    const firstEnd = Date.parse((await mara.getEntitlement()).expiresAt);
    const daysAfter = (days) => new Date(firstEnd + days * 86_400_000);

    const restarted = await createTestStore(server.services.db, { now: () => daysAfter(400) });
    const { sales } = await restarted.account(mara.id);
    expect(sales).toMatchObject([{ active: true, expiresAt: daysAfter(730).toJSON() }]);
  });
});
