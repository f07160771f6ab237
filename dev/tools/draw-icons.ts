import { readFile, writeFile } from "node:fs/promises";
import { palette } from "@isego/contract/palette";
import { Resvg } from "@resvg/resvg-js";

// Draws the app's icons and splash image from the mark.

const assets = new URL("../../apps/mobile/assets/", import.meta.url);
const mark = (await readFile(new URL("mark.svg", assets), "utf8")).replace(/<\/?svg[^>]*>/g, "");
const { canvas, accent, "accent-contrast": seats } = palette.dark;

const ground = `<rect width="100" height="100" fill="${canvas}"/>`;

// Android takes only the outline of these, so the seats must be holes.
const silhouette = `<mask id="mark">${mark.replaceAll(accent, "white").replaceAll(seats, "black")}</mask>
  <rect width="100" height="100" fill="white" mask="url(#mark)"/>`;

function centred(shape: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${shape}</g>`;
}

const images: Record<string, [pixels: number, shapes: string]> = {
  "icon.png": [1024, ground + centred(mark, 0.68)],
  "adaptive-icon.png": [1024, centred(mark, 0.48)],
  "monochrome-icon.png": [1024, centred(silhouette, 0.48)],
  "notification-icon.png": [96, silhouette],
  "mark.png": [512, mark],
};

for (const [name, [pixels, shapes]] of Object.entries(images)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: pixels } }).render();
  await writeFile(new URL(name, assets), image.asPng());
}
