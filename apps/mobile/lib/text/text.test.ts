import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { initialsOf } from "./initials";
import { applyEdit, insertMention, openMentionAt } from "./mention-editing";
import { foldParagraphs, paragraphsOf } from "./paragraphs";
import { segmentsOf, shownText } from "./segments";

const id = "0190a000-0000-7000-8000-000000000001";
const sam = `<@${id}>`;
const read = (text: string) =>
  segmentsOf({ text, mentions: [{ id, displayName: "Sam Reyes" }] }, "Deleted member");

describe("editing a text with mentions", () => {
  it.each([
    ["Oh, hi @Sam Reyes!", `Oh, hi ${sam}!`],
    ["hi @Sam Reyes, welcome!", `hi ${sam}, welcome!`],
    ["hi @@Sam Reyes!", `hi @${sam}!`],
    ["hi @Sam Reye!", "hi @Sam Reye!"],
    ["", ""],
  ])("carries %j over to the source", (typed, source) => {
    expect(applyEdit(read(`hi ${sam}!`), typed).text).toBe(source);
  });

  it("always shows exactly what was typed", () => {
    const source = fc
      .array(fc.constantFrom("a", " ", "@", "😀", "😁", sam))
      .map((parts) => parts.join(""));
    fc.assert(
      fc.property(
        source,
        fc.nat(40),
        fc.nat(12),
        fc.constantFrom("", "a", "@", "😁"),
        (text, start, cut, inserted) => {
          const shown = shownText(read(text));
          const typed = shown.slice(0, start) + inserted + shown.slice(start + cut);
          expect(shownText(read(applyEdit(read(text), typed).text))).toBe(typed);
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    ["l’idée d’@Sa", "Sa"],
    ["@", ""],
    ["你好@王", "王"],
    ["ask @Sam Re", "Sam Re"],
    ["ana@example", undefined],
    ["https://example.org/?by=@sam", undefined],
    [`${sam} said`, undefined],
  ])("finds the name being typed in %j", (text, query) => {
    expect(openMentionAt(read(text), shownText(read(text)).length)?.query).toBe(query);
  });
});

describe("insertMention", () => {
  const queryRange = { start: 0, end: 3 };

  it("adds a space at the end of the text", () => {
    expect(insertMention(read("@Sa"), queryRange, id)).toBe(`${sam} `);
  });

  it.each([", hello", " hello"])("adds no space before %j", (followingText) => {
    expect(insertMention(read(`@Sa${followingText}`), queryRange, id)).toBe(sam + followingText);
  });
});

describe("paragraphs", () => {
  it("gives each its own direction, whatever name it starts with", () => {
    expect(
      paragraphsOf(read(`مرحبا!\nHello!\n${sam} 1 שלום`)).map(({ direction }) => direction),
    ).toEqual(["rtl", "ltr", "rtl"]);
  });

  it("folds only a long text", () => {
    expect(foldParagraphs(paragraphsOf(read("Short.\nAnd sweet.")))).toBeNull();
    expect(foldParagraphs(paragraphsOf(read("a".repeat(2000))))).toMatchObject([{ maxLines: 8 }]);
  });
});

it.each([
  ["🧑‍🌾 Sam", "S"],
  ["mara van der lind", "ML"],
  ["王小明", "王"],
  ["🧑‍🌾🌱", "🧑‍🌾"],
])("gives %s the initials %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
