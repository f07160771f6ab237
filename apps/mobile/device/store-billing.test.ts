import { EventEmitter } from "node:events";
import { describe, expect, it, vi } from "vitest";

const sold = { productId: "yearly", transactionId: "7", receipt: "signed", active: true };

/** `storeBilling` on a phone whose native module has these functions, or is absent. */
async function onPhone(functions, OS = "ios") {
  const events = new EventEmitter();
  function listen(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
  const native = functions && { ...functions, addListener: listen };
  vi.resetModules();
  vi.doMock("expo", () => ({ requireOptionalNativeModule: () => native }));
  vi.doMock("react-native", () => ({ Platform: { OS }, AppState: { addEventListener: listen } }));
  const { storeBilling } = await import("./store-billing");
  return { billing: storeBilling, events };
}

describe("storeBilling", () => {
  it("gives the store's own prices", async () => {
    const prices = { yearly: "24,99 €", lifetime: "99,99 €" };
    const { billing } = await onPhone({ getPrice: async (id) => prices[id] });
    expect(await billing.getProducts()).toEqual([
      { id: "yearly", price: "24,99 €" },
      { id: "lifetime", price: "99,99 €" },
    ]);
  });

  it.each(Object.entries({ ios: "app_store", android: "google_play" }))(
    "buys for the connected member on %s",
    async (platform, store) => {
      const answer = { outcome: "purchased", purchase: { ...sold, expiresAt: Date.UTC(2030, 0) } };
      const native = { purchase: vi.fn(async () => answer), finish: vi.fn() };
      const { billing } = await onPhone(native, platform);
      billing.connect("mara", () => {});

      const { purchase } = await billing.purchase("yearly");
      expect(native.purchase).toHaveBeenCalledWith("yearly", "mara");
      expect(purchase).toMatchObject({
        product: "yearly",
        expiresAt: "2030-01-01T00:00:00.000Z",
        proof: { store, receipt: "signed" },
      });
      await billing.finish(purchase);
      expect(native.finish).toHaveBeenCalledExactlyOnceWith("7");
    },
  );

  it("tells of store events and returns to the app, and sells nothing after sign-out", async () => {
    const { billing, events } = await onPhone({ purchase: async () => ({ outcome: "pending" }) });
    const onUnfinished = vi.fn();
    const disconnect = billing.connect("mara", onUnfinished);
    expect(await billing.purchase("yearly")).toEqual({ outcome: "pending" });
    events.emit("onUnfinished");
    events.emit("change", "background");
    events.emit("change", "active");
    expect(onUnfinished).toHaveBeenCalledTimes(2);

    disconnect();
    expect(events.eventNames()).toEqual([]);
    await expect(billing.purchase("yearly")).rejects.toMatchObject({ reason: "refused" });
  });

  it("passes over products that it doesn't know", async () => {
    const { billing } = await onPhone({
      restore: async () => [{ ...sold, productId: "new" }, sold],
    });
    expect(await billing.restore()).toMatchObject([{ product: "yearly", expiresAt: null }]);
  });

  it.each([
    ["the store fails", { getPrice: () => Promise.reject(new Error("No account")) }],
    ["the native module is absent", null],
  ])("refuses when %s", async (_, native) => {
    const { billing } = await onPhone(native);
    billing.connect("mara", () => {});
    await expect(billing.getProducts()).rejects.toMatchObject({ reason: "refused" });
  });
});
