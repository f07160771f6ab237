import { randomUUID } from "node:crypto";
import express from "express";
import jwt from "jsonwebtoken";
import { describe, expect, it, vi } from "vitest";
import { createGooglePlay } from "../../src/outside/google-play";
import { serverForFile } from "../support";
import { fetchFrom } from "./loopback";
import { newKeys } from "./signing";

const server = await serverForFile({ info() {}, error() {} });
const nextYear = server.inHours(365 * 24).toJSON();

const { privateKey, publicKey } = newKeys("rsa");
const account = { packageName: "org.example.isego", email: "play@example.org", key: privateKey };
const applicationPath = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${account.packageName}`;
const sales = { subscriptionsv2: new Map(), productsv2: new Map() };
const orders = new Map();

const google = express()
  .post("/oauth2.googleapis.com/token", express.urlencoded(), (request, response) => {
    const { iss, scope } = jwt.verify(request.body.assertion, publicKey);
    if (iss !== account.email || scope !== "https://www.googleapis.com/auth/androidpublisher") {
      return response.status(400).json({ error: "invalid_grant" });
    }
    response.json({ access_token: "access", expires_in: 3600 });
  })
  .get(`${applicationPath}/purchases/:resource/tokens/:token`, (request, response) => {
    if (request.get("Authorization") !== "Bearer access") return response.sendStatus(401);
    const sale = sales[request.params.resource].get(request.params.token) ?? { failure: 400 };
    response.status(sale.failure ?? 200).json(sale);
  })
  .get(`${applicationPath}/orders/:orderId`, (request, response) => {
    if (request.get("Authorization") !== "Bearer access") return response.sendStatus(401);
    const order = orders.get(request.params.orderId) ?? { failure: 404 };
    response.status(order.failure ?? 200).json(order);
  });

const send = await fetchFrom(google);
server.services.stores.verifiers.set("google_play", createGooglePlay(account, send));

const yearlySale = (obfuscatedExternalAccountId) => ({
  subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
  externalAccountIdentifiers: { obfuscatedExternalAccountId },
  lineItems: [
    { productId: "yearly", expiryTime: nextYear, autoRenewingPlan: { autoRenewEnabled: true } },
  ],
});

const lifetimeSale = (obfuscatedExternalAccountId) => ({
  obfuscatedExternalAccountId,
  purchaseStateContext: { purchaseState: "PURCHASED" },
  productLineItem: [{ productId: "lifetime" }],
});

/** A member who has paid Google. Changing `sale` changes what Google says. */
async function buyer(product, fields = {}) {
  const member = await server.visitor();
  const token = `${randomUUID()}.AO-J1_x`;
  const [shelf, usual] =
    product === "yearly" ? [sales.subscriptionsv2, yearlySale] : [sales.productsv2, lifetimeSale];
  const sale = { ...usual(member.id), ...fields };
  shelf.set(token, sale);
  const claim = (receipt = `${product}:${token}`) =>
    member.claimEntitlement({ store: "google_play", receipt });
  return { ...member, token, sale, claim };
}

describe("Google Play", () => {
  it("grants yearly, which runs to its end once cancelled", async () => {
    const { claim, sale, token, getEntitlement } = await buyer("yearly");
    const granted = { product: "yearly", active: true, expiresAt: nextYear };
    expect(await claim()).toEqual({ ...granted, storeTransactionId: token, willRenew: true });

    sale.subscriptionState = "SUBSCRIPTION_STATE_CANCELED";
    sale.lineItems[0].autoRenewingPlan = {};
    await server.advance({ days: 1 });
    expect(await getEntitlement()).toMatchObject({ ...granted, willRenew: false });
  });

  it.each(Object.entries({ IN_GRACE_PERIOD: true, ON_HOLD: false, PAUSED: false, EXPIRED: false }))(
    "reads the state %s as active: %s",
    async (state, active) => {
      const { claim } = await buyer("yearly", { subscriptionState: `SUBSCRIPTION_STATE_${state}` });
      expect(await claim()).toMatchObject({ active });
    },
  );

  it("grants lifetime until it is refunded", async () => {
    const { claim, sale, getMe } = await buyer("lifetime");
    expect(await claim()).toMatchObject({ product: "lifetime", active: true, expiresAt: null });
    sale.purchaseStateContext.purchaseState = "CANCELLED";
    await server.advance({ days: 1 });
    expect(await getMe()).toMatchObject({ tier: "visitor" });
    expect(await claim()).toMatchObject({ active: false });
  });

  it.each([
    ["yearly", "pending", { subscriptionState: "SUBSCRIPTION_STATE_PENDING" }],
    ["yearly", "a test", { testPurchase: {} }],
    ["yearly", "another product", { lineItems: [{ productId: "news", expiryTime: nextYear }] }],
    ["yearly", "long gone", { failure: 410 }],
    ["lifetime", "pending", { purchaseStateContext: { purchaseState: "PENDING" } }],
    ["lifetime", "a test", { testPurchaseContext: { fopType: "TEST" } }],
    ["lifetime", "another product", { productLineItem: [{ productId: "coins" }] }],
  ])("refuses a %s purchase that is %s", async (product, _, fields) => {
    const { claim } = await buyer(product, fields);
    await expect(claim()).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it("refuses a yearly token that is passed off as lifetime", async () => {
    const { claim, token } = await buyer("yearly");
    await expect(claim(`lifetime:${token}`)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it.each(["token", "coins:token", "yearly:", "yearly:..", "yearly:a b", "yearly:é"])(
    "does not ask Google about %j",
    async (receipt) => {
      const watched = vi.fn(send);
      expect(await createGooglePlay(account, watched).verify(receipt)).toBeNull();
      expect(watched).not.toHaveBeenCalled();
    },
  );

  it.each(["yearly", "lifetime"])("refuses another member's %s token", async (product) => {
    const [{ token }, { claim }] = [await buyer(product), await buyer(product)];
    await expect(claim(`${product}:${token}`)).rejects.toMatchObject({ code: "receipt_in_use" });
  });

  it("keeps a subscription taken up again inside Play for its earlier buyer", async () => {
    const earlier = { obfuscatedExternalAccountId: (await server.visitor()).id };
    const { claim } = await buyer("yearly", {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: earlier },
    });
    await expect(claim()).rejects.toMatchObject({ code: "receipt_in_use" });
  });

  it("ends the subscription that a new one is linked to", async () => {
    const first = await buyer("yearly");
    await first.claim();
    await (await buyer("yearly", { linkedPurchaseToken: first.token })).claim();
    expect(await first.getMe()).toMatchObject({ tier: "visitor" });
  });

  it.each([401, 403, 503])("does not blame the receipt for a %i", async (failure) => {
    const { claim } = await buyer("yearly", { failure });
    await expect(claim()).rejects.toMatchObject({ code: "unavailable" });
  });

  it("does not blame the receipt when Google turns our own account away", async () => {
    const { token } = await buyer("yearly");
    const play = createGooglePlay({ ...account, email: "removed@example.org" }, send);
    await expect(play.verify(`yearly:${token}`)).rejects.toThrow("invalid_grant");
  });
});

describe.each(["yearly", "lifetime"])("the Google Play order of a %s purchase", (product) => {
  /** Creates a paid order and makes it the latest order of `sale`. */
  function addOrder(sale) {
    const order = { orderId: `GPA.${randomUUID()}..0`, state: "PROCESSED" };
    orders.set(order.orderId, order);
    if (product === "yearly") sale.lineItems[0].latestSuccessfulOrderId = order.orderId;
    else sale.orderId = order.orderId;
    return order;
  }

  it.each([
    ["PROCESSED", true],
    ["PENDING_REFUND", true],
    ["PARTIALLY_REFUNDED", true],
    ["REFUNDED", false],
  ])("in the state %s gives a claim active: %s", async (state, active) => {
    const { claim, sale } = await buyer(product);
    addOrder(sale).state = state;

    expect(await claim()).toMatchObject({ active });
  });

  it("ends the tier at the daily check once refunded, though the purchase is unchanged", async () => {
    const { claim, sale, getMe } = await buyer(product);
    const order = addOrder(sale);
    await claim();

    order.state = "REFUNDED";
    await server.advance({ days: 1 });

    expect(await getMe()).toMatchObject({ tier: "visitor" });
  });

  it("leaves the purchase active if Google does not find it", async () => {
    const { claim, sale } = await buyer(product);
    addOrder(sale).failure = 404;

    expect(await claim()).toMatchObject({ active: true });
  });

  it("fails the claim as unavailable if it can't be read", async () => {
    const { claim, sale } = await buyer(product);
    addOrder(sale).failure = 503;

    await expect(claim()).rejects.toMatchObject({ code: "unavailable" });
  });
});

it("restores the tier when a refunded Google Play subscription is paid again", async () => {
  const { claim, sale, getMe } = await buyer("yearly");
  orders.set("GPA.1", { state: "REFUNDED" }).set("GPA.1..0", { state: "PROCESSED" });
  sale.lineItems[0].latestSuccessfulOrderId = "GPA.1";
  await claim();

  sale.lineItems[0].latestSuccessfulOrderId = "GPA.1..0";
  await server.advance({ days: 1 });

  expect(await getMe()).toMatchObject({ tier: "citizen" });
});
