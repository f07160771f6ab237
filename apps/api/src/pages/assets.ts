import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { palette } from "@isego/contract/palette";
import express, { type Router } from "express";
import { folders } from "../folders";

const require = createRequire(import.meta.url);

const fontFolders = [
  require.resolve("@fontsource/be-vietnam-pro/package.json"),
  require.resolve("@fontsource/nunito-sans/package.json"),
].map((manifest) => join(dirname(manifest), "files"));

function variablesFor(scheme: keyof typeof palette): string {
  const variables = Object.entries(palette[scheme]).map(([token, hex]) => `--${token}: ${hex};`);
  return `:root { ${variables.join(" ")} }`;
}

const paletteCss = `${variablesFor("light")}
@media (prefers-color-scheme: dark) { ${variablesFor("dark")} }`;

/** Styles, scripts and fonts. A page loads nothing from any other host. */
export function assets(): Router {
  return express
    .Router()
    .get("/palette.css", (_request, response) => response.type("css").send(paletteCss))
    .use("/fonts", ...fontFolders.map((folder) => express.static(folder, { maxAge: "30d" })))
    .use(express.static(folders.public, { redirect: false }));
}
