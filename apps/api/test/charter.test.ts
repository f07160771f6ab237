import { randomUUID } from "node:crypto";
import { locales, routes } from "@isego/contract";
import { publishCharter, readCharter } from "@isego/services/charter";
import { describe, expect, it } from "vitest";
import { prepareDatabase } from "../src";
import { charterFolder } from "./charter-folder";
import { serverForFile, times } from "./support";

const server = await serverForFile();
const { getCharter } = server.client();

const publish = async (version: string) =>
  publishCharter(server.services, await readCharter(await charterFolder(version)));

describe("the first charter", () => {
  it("lets a report cite conduct, and nothing else", async () => {
    const { articles } = await getCharter();
    const citable = articles.filter((article) => article.reportable).map(({ code }) => code);
    expect(citable).toEqual(["C1", "C2", "C3", "C4", "C5", "C6", "C7"]);
  });

  it("has every article in each language, and falls back to English", async () => {
    const charters = await Promise.all(locales.map((locale) => getCharter({ locale })));
    const bodies = charters.flatMap(({ articles }) => articles.map(({ body }) => body));
    expect(new Set(bodies).size).toBe(40);
    expect(await getCharter({ locale: "fr-CA" })).toEqual(charters[1]);
    expect(await getCharter({ locale: "ja" })).toEqual(charters[0]);
  });
});

describe("the oath", () => {
  it("Acceptance check 1: Oath gate (the API refuses an unsworn member)", async () => {
    const member = await server.unsworn();
    const gated = Object.keys(routes).filter(
      (name) => !/^\/(auth|charter|health|ready|me)\b/.test(routes[name].path),
    );
    for (const name of gated) {
      await expect(member[name]({ id: randomUUID() }), name).rejects.toMatchObject({
        code: "oath_required",
      });
    }

    await member.swearOath({ charterVersionId: (await getCharter()).id, signedName: "Nora" });
    expect(await member.getProfile({ id: member.id })).toMatchObject({ displayName: "Nora" });
  });

  it("leaves language open to the unsworn, but not the profile", async () => {
    const member = await server.unsworn();
    expect(await member.updateMe({ locale: "es" })).toMatchObject({ oathRequired: true });
    await expect(member.updateMe({ bio: "Hi" })).rejects.toMatchObject({ code: "oath_required" });
  });
});

describe("a new version", () => {
  it("keeps oaths standing if it is minor", async () => {
    const member = await server.visitor();
    expect(await publish("1.9.0")).toEqual({ needsNewOath: false });
    expect(await publish("1.10.0")).toEqual({ needsNewOath: false });
    expect(await getCharter()).toMatchObject({ version: "1.10.0" });
    expect(await member.getMe()).toMatchObject({ oathRequired: false });
  });

  it("brings the oath back if it is major, and the new oath keeps the name", async () => {
    const member = await server.visitor("Mara Lind");
    const old = await getCharter();
    expect(await publish("2.0.0")).toEqual({ needsNewOath: true });
    await expect(member.getProfile(member)).rejects.toMatchObject({ code: "oath_required" });

    const swearTo = ({ id }) => member.swearOath({ charterVersionId: id, signedName: "M. Lind" });
    await expect(swearTo(old)).rejects.toMatchObject({
      details: { fields: { charterVersionId: "outdated" } },
    });
    expect(await swearTo(await getCharter())).toMatchObject({
      oathRequired: false,
      displayName: "Mara Lind",
    });
  });

  it("must be higher, even when two keepers publish at once, and outlasts a restart", async () => {
    const outcomes = await times(2, () => publish("3.0.0").catch((error) => error.message));
    expect(outcomes).toContainEqual({ needsNewOath: true });
    expect(outcomes).toContainEqual(expect.stringContaining("3.0.0 is not higher"));
    await expect(publish("2.5.0")).rejects.toThrow("not higher than the current charter, 3.0.0");

    await prepareDatabase(server.services);
    expect(await getCharter()).toMatchObject({ version: "3.0.0" });
  });
});
