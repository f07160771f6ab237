import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { describe, expect, it } from "vitest";

// What can be known of the native code without Xcode or the Android SDK. It is not compiled.

registerDynamicLanguage({ swift, kotlin });

const app = join(import.meta.dirname, "..");
const folder = join(app, "modules/store-billing");
const read = (file) => readFileSync(join(folder, file), "utf8");

describe.each([
  { platform: "apple", language: "swift", extension: ".swift" },
  { platform: "android", language: "kotlin", extension: ".kt" },
])("the native billing module for $platform", ({ platform, language, extension }) => {
  const files = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith(extension));

  it.each(files)("has no syntax error in %s", (file) => {
    // The parser makes up for a missing bracket with an empty node.
    const rule = { any: [{ kind: "ERROR" }, { regex: "^$" }] };
    const errors = parse(language, read(file)).root().findAll({ rule });
    expect(errors.map((error) => `line ${error.range().start.line + 1}`)).toEqual([]);
  });

  it("defines the name, event and functions that TypeScript uses", () => {
    const used = read("index.ts").match(
      /(?<=^ {2})(?!addListener)\w+(?=\()|(?<=event: "|>\(")\w+/gm,
    );
    const source = files.map(read).join("\n");
    const defined = source.match(/(?<=\b(?:Name|Events|AsyncFunction)\(")\w+/g);
    expect(defined.sort()).toEqual(used.sort());
  });

  it("is found by autolinking", () => {
    const command = ["--no", "--", "expo-modules-autolinking", "resolve", "--json", "-p", platform];
    const { modules } = JSON.parse(execFileSync("npx", command, { cwd: app, encoding: "utf8" }));
    const linked = modules.find(({ packageName }) => packageName === "store-billing");
    expect(JSON.stringify(linked)).toContain("StoreBillingModule");
  });
});
