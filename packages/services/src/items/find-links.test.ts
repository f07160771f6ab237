import { expect, it } from "vitest";
import { findLinks } from "./find-links";

it.each([
  ["(see https://example.org/Ward_(east)).", ["https://example.org/Ward_(east)"]],
  ["見てhttps://example.org/plan。次へ", ["https://example.org/plan"]],
  ["https://example.org/planを見て", ["https://example.org/plan"]],
  ["（https://example.org/wiki/预算）", ["https://example.org/wiki/预算"]],
  ["«https://example.org/École», dit-il", ["https://example.org/École"]],
  ["انظر https://example.org/plan، شكرا", ["https://example.org/plan"]],
  ["https://example.org/?by=@sam", ["https://example.org/?by=@sam"]],
  ["👩🏽‍⚖️ http://example.org, https://example.com!", ["http://example.org", "https://example.com"]],
  [
    "(https://example.org/a)(https://example.org/b)",
    ["https://example.org/a", "https://example.org/b"],
  ],
  [
    "https://example.org/web/https://example.com/",
    ["https://example.org/web/https://example.com/"],
  ],
  ["https://example.org/\u202Efdp.exe", ["https://example.org/"]],
  ["https://example.org/a<@00000000-0000-0000-0000-000000000000>", ["https://example.org/a"]],
  ["I agree.It is fine", []],
  ["ana@example.org", []],
  ["ftp://example.org javascript:alert(1) //example.org https://", []],
])("finds the links in %j", (text, urls) => {
  const links = findLinks(text);
  expect(links.map(({ url }) => url)).toEqual(urls);
  expect(links.map(({ start, end }) => text.slice(start, end))).toEqual(urls);
});

it("opens a link whose first letter a keyboard capitalised", () => {
  expect(findLinks("Https://example.org/Plan")).toEqual([
    { start: 0, end: 24, url: "https://example.org/Plan" },
  ]);
});
