import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join, posix } from "node:path";
import { z } from "zod";
import { repository, runExpo } from "./expo";

export interface Bundle {
  name: string;
  bytes: number;
  /** Its entry point, and all that it was made of. Paths start at the repository. */
  entry: string;
  modules: string[];
}

const exportMetadata = z.object({
  fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })),
});
const sourceMap = z.object({ sources: z.array(z.string()) });

// Hermes ships no compiler for Linux on Arm.
const makesBytecode = process.platform !== "linux" || process.arch === "x64";

const readJson = (file: string): unknown => JSON.parse(readFileSync(file, "utf8"));

export function exportApp(platform: "ios" | "android", scratch: string): Bundle {
  const folder = join(scratch, `${platform}-export`);
  const options = ["--source-maps", ...(makesBytecode ? [] : ["--no-bytecode"])];
  runExpo("cli", ["export", "--platform", platform, "--output-dir", folder, ...options]);

  const { fileMetadata } = exportMetadata.parse(readJson(join(folder, "metadata.json")));
  const file = join(folder, fileMetadata[platform]?.bundle ?? "");
  return {
    name: `${platform} ${makesBytecode ? "bytecode" : "JavaScript"}`,
    bytes: statSync(file).size,
    entry: "apps/mobile/index.tsx",
    modules: sourceMap.parse(readJson(`${file}.map`)).sources.map((path) => posix.join(".", path)),
  };
}

export function readBuiltServer(): Bundle {
  const folder = join(repository, "apps/api/dist/bin");
  assert(existsSync(folder), "There is no built server to check. Run `npm run build` first.");

  const code = readdirSync(folder)
    .map((file) => readFileSync(join(folder, file), "utf8"))
    .join("\n");
  // The bundler opens each module with a comment that holds its path.
  const paths = code.match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [];
  return {
    name: "server",
    bytes: Buffer.byteLength(code),
    entry: "apps/api/src/main.ts",
    modules: [...new Set(paths)].map((path) => posix.join("apps/api", path)),
  };
}
