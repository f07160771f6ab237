import { rm } from "node:fs/promises";
import { join } from "node:path";
import { readCharter } from "@isego/services/charter";
import { expect, it } from "vitest";
import { folders } from "../src/folders";
import { charterFolder } from "./charter-folder";

const clean = await readCharter(folders.firstCharter);

it.each([
  ["saved on Windows", (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`],
  ["with decomposed accents", (text) => text.normalize("NFD")],
  ["with stray spaces and lines", (text) => `\n${text.replaceAll("\n\n", " \n\t\n\n")}`],
  ["with no-break spaces", (text) => text.replaceAll(" ", "\u00A0")],
  ["with dashes in its headings", (text) => text.replaceAll(" · ", " - ")],
  ["with a loosely typed heading", (text) => text.replace("## C2 · ", "###c2: ")],
  ["without its title", (text) => text.replace(/^# .*/, "")],
])("reads a file %s like a clean one", async (_, rewrite) => {
  expect(await readCharter(await charterFolder("1.0.0", rewrite))).toEqual(clean);
});

it.each([
  ["fr.md lacks article C7, which en.md has.", (text) => text.replace("C7", "C8")],
  ["fr.md has article C8, which en.md lacks.", (text) => `${text}\n## C8 · Bruit\n\nTrop fort.`],
  [
    "fr.md has its articles in another order",
    (text) => text.replace(/C[12]/g, (code) => (code === "C1" ? "C2" : "C1")),
  ],
  ["fr.md, line 19: the code C1 is used twice.", (text) => text.replace("C2", "C1")],
  ["fr.md, line 21: write an article's heading", (text) => `\n\n${text.replace("C2 · ", "")}`],
  ["fr.md, line 19: write an article's heading", (text) => text.replace("## C2", "C2")],
  ["fr.md, line 2: members would not see text", (text) => text.replace("\n", "\nPréambule\n")],
  ["fr.md, line 11 holds a control character", (text) => text.replace("C1", "\u001B[1mC1")],
  ["fr.md: article C8 has no text.", (text) => `${text}\n## C8 · Bruit`],
  ["fr.md has no conduct article", (text) => text.split("## C1")[0]],
  ["fr.md is empty.", () => ""],
  ["fr.md is not UTF-8.", (text) => Buffer.from(text, "latin1")],
  ["fr.md is not UTF-8.", (text) => Buffer.from(`\uFEFF${text}`, "utf16le")],
])("refuses with: %s", async (message, rewrite) => {
  await expect(readCharter(await charterFolder("1.1.0", rewrite))).rejects.toThrow(message);
});

it("names a language that is missing", async () => {
  const folder = await charterFolder("1.1.0");
  await rm(join(folder, "de.md"));
  await expect(readCharter(folder)).rejects.toThrow("de.md is missing.");
});

it("takes the version from the folder's name", async () => {
  expect(await readCharter(`${await charterFolder("v1.10.0")}/`)).toHaveProperty(
    "version",
    "1.10.0",
  );
  await expect(readCharter(await charterFolder("1.1"))).rejects.toThrow("named after its version");
});
