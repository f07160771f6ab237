import type { Space } from "@isego/contract";
import { searchTermsOf } from "../search/terms";

/** A Space is found by its name and by its description. */
export function spaceTerms({ name, description }: Pick<Space, "name" | "description">): string {
  return searchTermsOf(`${name}\n${description}`);
}
