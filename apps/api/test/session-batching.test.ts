import { findViewer } from "@isego/services/auth";
import { describe, expect, it } from "vitest";
import { serverForFile } from "./support";

const server = await serverForFile();

const findViewers = (tokens: string[]) =>
  Promise.all(tokens.map((token) => findViewer(server.services, token)));

describe("concurrent session lookups", () => {
  it("return each token's own member and tier", async () => {
    const visitor = await server.visitor();
    const citizen = await server.citizen();

    expect(await findViewers([citizen.token, visitor.token, citizen.token])).toMatchObject([
      { id: citizen.id, citizen: true },
      { id: visitor.id, citizen: false },
      { id: citizen.id, citizen: true },
    ]);
  });

  it("return null for an unknown token only", async () => {
    const member = await server.visitor();

    expect(await findViewers(["unknown", member.token])).toMatchObject([null, { id: member.id }]);
  });

  it("are not cached after a sign-out", async () => {
    const member = await server.visitor();
    await findViewers([member.token]);
    await member.signOut();

    expect(await findViewers([member.token])).toEqual([null]);
  });
});
