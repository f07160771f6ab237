import { randomUUID, X509Certificate } from "node:crypto";
import express from "express";
import jwt from "jsonwebtoken";
import { describe, expect, it } from "vitest";
import { createAppStore } from "../../src/outside/app-store";
import { appleRootCertificate } from "../../src/outside/app-store-root";
import { serverForFile } from "../support";
import { fetchFrom } from "./loopback";
import { newChain, newKeys } from "./signing";

const server = await serverForFile({ info() {}, error() {} });
const inDays = (days) => server.inHours(days * 24).getTime();

const { sign, rootCertificate } = newChain();
const { privateKey, publicKey } = newKeys("ec");
const bundleId = "org.example.isego";
const hosts = { Production: "api.storekit.apple.com", Sandbox: "api.storekit-sandbox.apple.com" };
const sales = new Map();

const apple = express().get("/:host/inApps/v1/:resource/:id", (request, response) => {
  const token = request.get("Authorization").replace("Bearer ", "");
  jwt.verify(token, publicKey, { issuer: "issuer", audience: "appstoreconnect-v1" });

  const { host, resource, id } = request.params;
  const { transaction, renewal, status, failure } = sales.get(id) ?? {};
  if (failure) return response.sendStatus(failure);
  if (host !== hosts[transaction?.environment]) {
    return response.status(404).json({ errorCode: 4040010 });
  }
  const signedTransactionInfo = sign(transaction);
  if (resource === "transactions") return response.json({ signedTransactionInfo });

  const signedRenewalInfo = sign({ ...renewal, environment: transaction.environment });
  const latest = { originalTransactionId: id, status, signedTransactionInfo, signedRenewalInfo };
  response.json({ data: [{ lastTransactions: [{ originalTransactionId: "other" }, latest] }] });
});

const account = { bundleId, appAppleId: 1, issuerId: "issuer", keyId: "key", privateKey };
server.services.stores.verifiers.set(
  "app_store",
  createAppStore({ ...account, rootCertificate }, await fetchFrom(apple)),
);

/** A member who has paid Apple. Changing `sale` changes what Apple says, and not the receipt. */
async function buyer(productId, fields = {}) {
  const member = await server.visitor();
  const transaction = {
    bundleId,
    productId,
    environment: "Production",
    transactionId: randomUUID(),
    originalTransactionId: randomUUID(),
    appAccountToken: member.id,
    expiresDate: productId === "yearly" ? inDays(365) : undefined,
    ...fields,
  };
  const sale = { transaction, status: 1, renewal: { autoRenewStatus: 1 } };
  sales.set(transaction.originalTransactionId, sale);
  const proof = { store: "app_store", receipt: sign(transaction) };
  const claim = (change) => member.claimEntitlement({ ...proof, ...change });
  return { ...member, sale, proof, claim };
}

describe("the App Store", () => {
  it("is trusted through the root that Apple publishes", () => {
    expect(new X509Certificate(appleRootCertificate).fingerprint256.replaceAll(":", "")).toBe(
      "63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179",
    );
  });

  it("grants yearly, and follows its renewal and cancellation", async () => {
    const { claim, sale, getEntitlement } = await buyer("yearly");
    expect(await claim()).toEqual({
      product: "yearly",
      active: true,
      expiresAt: new Date(sale.transaction.expiresDate).toJSON(),
      storeTransactionId: sale.transaction.originalTransactionId,
      willRenew: true,
    });

    sale.transaction.expiresDate = inDays(730);
    sale.renewal.autoRenewStatus = 0;
    await server.advance({ days: 1 });
    expect(await getEntitlement()).toMatchObject({
      active: true,
      expiresAt: new Date(sale.transaction.expiresDate).toJSON(),
      willRenew: false,
    });
  });

  it("takes a grace period's end as the expiry", async () => {
    const { claim, sale } = await buyer("yearly", { expiresDate: inDays(-1) });
    const graceEnd = inDays(15);
    sale.status = 4;
    sale.renewal.gracePeriodExpiresDate = graceEnd;
    expect(await claim()).toMatchObject({ active: true, expiresAt: new Date(graceEnd).toJSON() });
  });

  it.each(Object.entries({ expired: 2, "in billing retry": 3, revoked: 5 }))(
    "grants nothing for a subscription that is %s",
    async (_, status) => {
      const { claim, sale } = await buyer("yearly");
      sale.status = status;
      expect(await claim()).toMatchObject({ active: false, willRenew: false });
    },
  );

  it("grants lifetime, but not for the same receipt after a refund", async () => {
    const { claim, sale } = await buyer("lifetime");
    expect(await claim()).toMatchObject({ product: "lifetime", active: true, expiresAt: null });
    sale.transaction.revocationDate = inDays(0);
    expect(await claim()).toMatchObject({ active: false });
  });

  it.each([
    ["signed under another root", (payload) => newChain().sign(payload)],
    ["not signed", (payload) => jwt.sign(payload, "", { algorithm: "none" })],
    ["altered", (payload) => sign({}).replace(/\..*\./, `.${sign(payload).split(".")[1]}.`)],
    ["of another app", (payload) => sign({ ...payload, bundleId: "org.example.other" })],
    ["of another product", (payload) => sign({ ...payload, productId: "coins" })],
    ["from Xcode", (payload) => sign({ ...payload, environment: "Xcode" })],
    ["unknown to Apple", (payload) => sign({ ...payload, originalTransactionId: "0" })],
    ["plain text", () => "paid"],
  ])("refuses a receipt that is %s", async (_, forge) => {
    const { claim, sale, getMe } = await buyer("lifetime");
    const receipt = forge(sale.transaction);
    await expect(claim({ receipt })).rejects.toMatchObject({ code: "invalid_receipt" });
    expect(await getMe()).toMatchObject({ tier: "visitor" });
  });

  it("refuses another member's receipt", async () => {
    const [{ proof }, other] = [await buyer("yearly"), await server.visitor()];
    await expect(other.claimEntitlement(proof)).rejects.toMatchObject({ code: "receipt_in_use" });
  });

  it("asks the sandbox about a sandbox receipt, which counts for listed members", async () => {
    const { claim, id, sale, getMe } = await buyer("lifetime", { environment: "Sandbox" });
    await expect(claim()).rejects.toMatchObject({ code: "invalid_receipt" });
    server.services.stores.sandboxMemberIds = [id];
    expect(await claim()).toMatchObject({ active: true });

    sale.transaction.revocationDate = inDays(0);
    await server.advance({ days: 1 });
    expect(await getMe()).toMatchObject({ tier: "visitor" });
  });

  it.each([401, 429, 500])("does not blame the receipt for a %i", async (failure) => {
    const { claim, sale } = await buyer("yearly");
    sale.failure = failure;
    await expect(claim()).rejects.toMatchObject({ code: "unavailable" });
  });
});
