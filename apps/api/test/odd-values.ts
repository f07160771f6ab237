import fc from "fast-check";

const ZERO_ID = "00000000-0000-0000-0000-000000000000";
const cursorOf = (position: string) => Buffer.from(position).toString("base64url");

/** Each becomes several letters when normalised, and their order is too random to compress. */
const swelling = fc.sample(fc.constantFrom(..."㌀㌁㌂㌇㌈㌕㌖㌗㌙㌚㌠㌫㌭㌮㌲㌴㌶㍇㍊㍖"), {
  seed: 1,
  numRuns: 240,
});

/** Texts that have broken other servers, or could break this one. Every field gets each of them. */
export const oddTexts = [
  ...["", " ", "before\0and after", "a lone \uD83D surrogate", "\u202E\u200B"],
  ...["'\"\\%_ :* & ! <-> $1 {}", "__proto__", "<script>alert(1)</script>"],
  ...["a".repeat(5000), `a${"\u0301".repeat(500)}`, "\uFDFA".repeat(200)],
  ...[`${swelling.join("")}@example.org`, "pat@xn--a.org", `<@${ZERO_ID}>`, ZERO_ID],
  ...["-1", "1.5", "1e400", "9007199254740993"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59.9999999-23:59", "2027-02-30T00:00:00Z"],
  ...[`-1 ${ZERO_ID}`, `1e17 ${ZERO_ID}`, `0 ${ZERO_ID}`, `${ZERO_ID} 100`, ZERO_ID].map(cursorOf),
];

export const oddIds = ["1", "before\0and after", "\uD83D", "a".repeat(5000), ZERO_ID];

const deeplyNested = "[".repeat(100_000) + "]".repeat(100_000);
export const oddBodies = ["", "{", "null", "[]", "{}", '{"__proto__": {"a": 1}}', deeplyNested];

/** `oddTexts` as JSON, with what only JSON can say. */
export const oddJson = [
  ...oddTexts.map((text) => JSON.stringify(text)),
  ...["null", "true", "-1", "0.5", "32768", "9007199254740991", "1e400", "[]", "{}"],
  ...['["a\\u0000", "\\ud800"]', '{"__proto__": {"length": 9}, "toString": 1}'],
  deeplyNested,
  JSON.stringify("a ".repeat(100_000)),
  JSON.stringify(Array(20_000).fill("a")),
];

const anyText = fc.oneof(
  fc.string({ unit: "binary", size: "+1" }),
  fc.string({
    unit: fc.constantFrom(...oddTexts.filter(({ length }) => length < 50)),
    maxLength: 4,
  }),
  fc.date().map((date) => String(date.toJSON())),
  fc.tuple(fc.double(), fc.uuid()).map((position) => cursorOf(position.join(" "))),
  fc.webUrl({ withQueryParameters: true }),
);

export const generated = {
  text: anyText,
  json: fc.oneof(
    anyText.map((text) => JSON.stringify(text)),
    fc.json({ stringUnit: "binary" }),
  ),
};
