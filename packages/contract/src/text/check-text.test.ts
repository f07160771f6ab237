import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { textRules } from "../limits";
import { checkText } from "./check-text";
import { mentionedIds, mentionToken } from "./mentions";

const { post, displayName, bio } = textRules;
const memberId = "0190a000-0000-7000-8000-000000000001";

describe("checkText", () => {
  it("counts a joined emoji as one character", () => {
    expect(checkText("👩🏽‍⚖️".repeat(2000), post)).toMatchObject({ length: 2000, fault: null });
    expect(checkText("👩🏽‍⚖️".repeat(2001), post)).toMatchObject({ length: 2001, fault: "too_long" });
  });

  it("stores Windows line ends as LF", () => {
    expect(checkText("yes\r\nno", post)).toEqual({ text: "yes\nno", length: 6, fault: null });
  });

  it("refuses a letter under 500 accents", () => {
    expect(checkText(`a${"\u0301".repeat(500)}`, post).fault).toBe("overloaded_character");
  });

  it("takes invisible text as empty", () => {
    expect(checkText("\u3164\u2800", displayName).fault).toBe("empty");
    expect(checkText("\u200F \u200B", post).fault).toBe("empty");
    expect(checkText("\u200F \u200B", bio)).toEqual({ text: "", length: 0, fault: null });
  });

  it("keeps the joiners of emoji and Persian", () => {
    expect(checkText("🧑‍🌾 Sam", displayName).text).toBe("🧑‍🌾 Sam");
    expect(checkText("می\u200Cخواهم", post).text).toBe("می\u200Cخواهم");
  });

  it("makes a name one line with no direction controls", () => {
    expect(checkText("Sam\u202E", displayName).text).toBe("Sam");
    expect(checkText(" Sam \r\n Reyes ", displayName).text).toBe("Sam Reyes");
  });

  it.each(["a\0b", "a\uD83Db", "\uDE00"])("refuses the broken text %j", (text) => {
    expect(checkText(text, post).fault).toBe("broken_characters");
  });

  it("counts a mention as one character where mentions are live, and allows ten", () => {
    const mention = mentionToken(memberId);
    expect(checkText(mention.repeat(10), post)).toMatchObject({ length: 10, fault: null });
    expect(checkText(mention.repeat(11), post).fault).toBe("too_many_mentions");
    expect(checkText(mention, bio).length).toBe(mention.length);
    expect(mentionedIds(`${mention} and ${mention}`)).toEqual([memberId]);
  });

  it("gives one result however accents and outer spaces were typed", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        const clean = checkText(text, post);
        expect(checkText(` ${text.normalize("NFD")}\r\n`, post)).toEqual(clean);
        expect(checkText(clean.text, post)).toEqual(clean);
      }),
      { seed: 1 },
    );
  });
});
