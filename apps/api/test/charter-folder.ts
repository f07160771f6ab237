import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { folders } from "../src/folders";

/** A copy of the first charter under another name, with its French file rewritten. */
export async function charterFolder(
  name: string,
  rewrite: (french: string) => string | Buffer = (french) => french,
) {
  const parent = await mkdtemp(join(tmpdir(), "isego-charter-"));
  onTestFinished(() => rm(parent, { recursive: true }));
  const folder = join(parent, name);
  await cp(folders.firstCharter, folder, { recursive: true });
  const french = join(folder, "fr.md");
  await writeFile(french, rewrite(await readFile(french, "utf8")));
  return folder;
}
