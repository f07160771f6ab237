const WORDS = /[\p{L}\p{N}]+/gu;

/** A text's words, blind to case and accents, as a `tsvector` literal. */
export function searchTermsOf(text: string): string {
  const folded = text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
  return (folded.match(WORDS) ?? []).join(" ");
}
