import { rm } from "node:fs/promises";
import { defineConfig } from "tsup";
import { completeRelease } from "./build/complete-release";

const RELEASE = "dist";

export default defineConfig(async () => {
  await rm(RELEASE, { recursive: true, force: true });
  return {
    entry: { server: "src/main.ts", keeper: "src/keeper/main.ts" },
    // One folder deep, like the sources, so that `../views` and `../migrations` still hold.
    outDir: `${RELEASE}/bin`,
    format: "esm",
    target: "node20",
    // Our own packages are bundled. The rest are installed, because some are native.
    noExternal: [/^@isego\//],
    skipNodeModulesBundle: true,
    onSuccess: () => completeRelease(RELEASE),
  };
});
