import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { appFolder, repository, runExpo } from "./expo";

const library = z.object({ sourceDir: z.string() });
const expoLibraries = z.object({ modules: z.array(z.object({ projects: z.array(library) })) });
const otherLibraries = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: library }) })),
});

/** In a copy, since prebuild also rewrites package.json. */
function prebuild(scratch: string): void {
  for (const name of ["app.config.ts", "package.json", "assets", "modules"]) {
    cpSync(join(appFolder, name), join(scratch, name), { recursive: true });
  }
  symlinkSync(join(repository, "node_modules"), join(scratch, "node_modules"));
  runExpo("cli", ["prebuild", "--no-install"], scratch);
}

/** Gradle merges these into the app's own manifest. */
function libraryManifests(): string[] {
  const list = (command: string): unknown =>
    JSON.parse(runExpo("autolinking", [command, "--platform", "android", "--json"]));
  const { modules } = expoLibraries.parse(list("resolve"));
  const { dependencies } = otherLibraries.parse(list("react-native-config"));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

function androidPermissions(manifests: string[]): string[] {
  const tags = manifests.flatMap(
    (file) => readFileSync(file, "utf8").match(/<uses-permission[^>]*>/g) ?? [],
  );
  const nameIn = (tag: string): string => tag.replace(/.*android:name="(.*?)".*/s, "$1");
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return [...new Set(tags.map(nameIn))].filter((name) => !blocked.includes(name));
}

/** What the native projects declare: Android's permissions, and iOS's reasons for a prompt. */
export function declaredPermissions(scratch: string): string[] {
  prebuild(scratch);
  const manifest = join(scratch, "android/app/src/main/AndroidManifest.xml");
  const infoPlist = readFileSync(join(scratch, "ios/Isego/Info.plist"), "utf8");
  return [
    ...androidPermissions([manifest, ...libraryManifests()]),
    ...(infoPlist.match(/\w+UsageDescription/g) ?? []),
  ];
}
