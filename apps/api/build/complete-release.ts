import { cp, readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import monorepo from "../../../package.json";
import api from "../package.json";
import { pruneLockfile, type Tree } from "./prune-lockfile";

const companions = [
  "charter",
  "public",
  "views",
  "../../packages/database/migrations",
  "../../.env.example",
];

const scripts = {
  start: "exec node --max-old-space-size=512 --env-file-if-exists=.env bin/server.js",
  keeper: "node --env-file-if-exists=.env bin/keeper.js",
};

/** Puts beside the bundle all that makes its folder a project of its own. */
export async function completeRelease(folder: string): Promise<void> {
  const writeJson = (file: string, value: object): Promise<void> =>
    writeFile(join(folder, file), `${JSON.stringify(value, null, 2)}\n`);

  for (const source of companions) {
    await cp(source, join(folder, basename(source)), { recursive: true });
  }

  const lockfile = JSON.parse(await readFile("../../package-lock.json", "utf8")) as {
    packages: Tree;
  };
  const { dependencies, packages } = pruneLockfile(lockfile.packages, "apps/api");
  const identity = { name: "isego-server", version: api.version };
  const manifest = { ...identity, engines: monorepo.engines, dependencies };

  await writeJson("package.json", { ...manifest, private: true, type: "module", scripts });
  await writeJson("package-lock.json", {
    ...lockfile,
    ...identity,
    packages: { "": manifest, ...packages },
  });
}
