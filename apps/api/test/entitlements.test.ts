import { randomUUID } from "node:crypto";
import { members } from "@isego/database";
import { storeRemote } from "@isego/dev/testing/store-remote";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const store = storeRemote(server.url);
const { inHours } = server;

async function buyer(product, expiresAt?) {
  const member = await server.visitor();
  const proof = await store.issueReceipt(member.id, product, expiresAt);
  return { ...member, proof };
}

describe("claiming a purchase", () => {
  it("starts with nothing, which can be read before the oath", async () => {
    const member = await server.unsworn();
    expect(await member.getEntitlement()).toEqual({
      product: null,
      active: false,
      expiresAt: null,
      storeTransactionId: null,
      willRenew: null,
    });
  });

  it("makes a Citizen until a yearly purchase ends, with no job to end it", async () => {
    const end = inHours(48);
    const mara = await buyer("yearly", end);
    const answers = await times(4, () => mara.claimEntitlement(mara.proof));
    for (const answer of answers) {
      expect(answer).toMatchObject({ product: "yearly", active: true, expiresAt: end.toJSON() });
    }
    expect(await mara.getMe()).toMatchObject({ tier: "citizen", citizenUntil: end.toJSON() });

    await server.services.clock.advance(48 * 60);
    expect(await mara.getMe()).toMatchObject({ tier: "visitor", citizenSource: "none" });
    expect(await mara.getEntitlement()).toMatchObject({ product: "yearly", active: false });
  });

  it("ranks lifetime above yearly, and tells that the yearly one still renews", async () => {
    const mara = await buyer("lifetime");
    await mara.claimEntitlement(mara.proof);
    const yearly = await server.services.testStore.sell(mara.id, "yearly");
    expect(await mara.claimEntitlement(yearly.proof)).toMatchObject({
      product: "lifetime",
      expiresAt: null,
      willRenew: true,
    });

    await store.trigger(mara.id, "stop_renewing");
    expect(await mara.getEntitlement()).toMatchObject({ active: true, willRenew: false });
  });

  it.each([
    ["a made-up receipt", { receipt: randomUUID() }],
    ["a receipt of odd characters", { receipt: "'\u0000 ../" }],
    ["a store that is not set up", { store: "app_store" }],
    ["a store that does not exist", { store: "constructor" }],
  ])("grants nothing for %s", async (_, change) => {
    const mara = await buyer("lifetime");
    await expect(mara.claimEntitlement({ ...mara.proof, ...change })).rejects.toMatchObject({
      code: "invalid_receipt",
    });
    expect(await mara.getMe()).toMatchObject({ tier: "visitor" });
  });

  it("keeps a purchase for its buyer, claimed or not, until that account is deleted", async () => {
    const [mara, teo] = await Promise.all([buyer("lifetime"), server.visitor()]);
    const inUse = { code: "receipt_in_use" };
    await expect(teo.claimEntitlement(mara.proof)).rejects.toMatchObject(inUse);
    await mara.claimEntitlement(mara.proof);
    await expect(teo.claimEntitlement(mara.proof)).rejects.toMatchObject(inUse);
    expect(await teo.getMe()).toMatchObject({ tier: "visitor" });

    await server.services.db.delete(members).where(eq(members.id, mara.id));
    expect(await teo.claimEntitlement(mara.proof)).toMatchObject({ active: true });
  });

  it.each(["yearly", "lifetime"])("ends a refunded %s purchase for good", async (product) => {
    const mara = await buyer(product);
    await mara.claimEntitlement(mara.proof);
    await server.services.testStore.trigger(mara.id, "refund");
    await server.advance({ days: 1 });
    expect(await mara.getMe()).toMatchObject({ tier: "visitor" });
    expect(await mara.claimEntitlement(mara.proof)).toMatchObject({ active: false });
  });
});
