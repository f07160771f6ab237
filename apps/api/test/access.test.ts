import { type ApiClient, type Route, type RouteName } from "@isego/contract";
import { entitlements, oaths } from "@isego/database";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { everyRoute, sampleCallsOn } from "./sample-calls";
import { serverForFile } from "./support";

const server = await serverForFile();
const stageFor = sampleCallsOn(server);
const { db } = server.services;

// Written out, and not read from the contract, so that a wrong access level there fails here.
// A route that no list names must be open to sworn members and to nobody else.
const openToAnyone = [
  ...["checkHealth", "checkReady", "getCharter"],
  ...["signUp", "requestCode", "verifyCode", "signIn"],
];
const openWithoutOath = [
  ...["swearOath", "getMe", "updateMe", "getEntitlement", "exportData", "signOut"],
  ...["setPushToken", "getPushSettings", "updatePushSettings", "requestDeletion", "cancelDeletion"],
];
const forCitizens = ["createSpace", "createProposal", "voteOnProposal", "castVerdict"];
const closedBySuspension = [
  ...forCitizens,
  ...["createPost", "editPost", "createComment", "setReaction", "createReport", "editSpace"],
];

const allBut = (names: string[]) =>
  everyRoute.map(([name]) => name).filter((name) => !names.includes(name));

const each = (names: string[], refusal: string) =>
  Object.fromEntries(names.map((name) => [name, refusal]));

/** Calls every route with a valid input. `before` undoes what a call did to the caller's standing. */
async function refusalsOf(
  caller: ApiClient,
  inputFor: (route: Route) => object,
  before?: () => Promise<unknown>,
) {
  const refusals: Partial<Record<RouteName, string>> = {};
  for (const [name, route] of everyRoute) {
    await before?.();
    await caller[name](inputFor(route)).catch(({ status, code, details, message }) => {
      refusals[name] = details ? [status, code, ...Object.values(details)].join(" ") : message;
    });
  }
  return refusals;
}

async function newOwner() {
  const owner = await server.citizen();
  return {
    owner,
    inputFor: await stageFor(owner),
    unswear: () => db.delete(oaths).where(eq(oaths.memberId, owner.id)),
    demote: () => db.delete(entitlements).where(eq(entitlements.memberId, owner.id)),
  };
}

describe("every route", () => {
  it("serves a Citizen who asks about their own things", async () => {
    const { owner, inputFor } = await newOwner();
    expect(await refusalsOf(owner, inputFor)).toEqual({});
  });

  it.each([undefined, "unknown"])(
    "needs a session unless it is public (token: %s)",
    async (token) => {
      const { inputFor } = await newOwner();
      expect(await refusalsOf(server.client(token), inputFor)).toEqual(
        each(allBut(openToAnyone), "401 unauthenticated"),
      );
    },
  );

  it("needs the oath unless it is for Settings, and says so before anything else", async () => {
    const { owner, inputFor, unswear, demote } = await newOwner();
    await Promise.all([server.suspend(owner), demote()]);
    expect(await refusalsOf(owner, inputFor, unswear)).toEqual(
      each(allBut([...openToAnyone, ...openWithoutOath]), "403 oath_required"),
    );
  });

  it("serves a Visitor unless it organises or decides", async () => {
    const { owner, inputFor, demote } = await newOwner();
    expect(await refusalsOf(owner, inputFor, demote)).toEqual(
      each(forCitizens, "403 citizen_required"),
    );
  });

  it.each(["Citizen", "Visitor"])("serves a suspended %s, or gives the end date", async (tier) => {
    const { owner, inputFor, demote } = await newOwner();
    await server.suspend(owner);
    const { suspendedUntil } = await owner.getMe();
    expect(await refusalsOf(owner, inputFor, tier === "Visitor" ? demote : undefined)).toEqual(
      each(closedBySuspension, `403 suspended ${suspendedUntil}`),
    );
  });

  it("keeps a Citizen from what is someone else's", async () => {
    const { inputFor } = await newOwner();
    expect(await refusalsOf(await server.citizen(), inputFor)).toEqual({
      ...each(["editPost", "deletePost", "deleteComment", "editSpace"], "403 forbidden"),
      ...each(["getCase", "castVerdict", "giveStatement"], "404 not_found"),
      ...each(["getNotification", "markRead"], "404 not_found"),
      createProposal: "403 membership_required",
      claimEntitlement: "409 receipt_in_use",
    });
  });
});
