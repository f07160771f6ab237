import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";
import { passwordLength } from "../limits";

// Copying from a contact card or a mail brings along marks that nobody can see.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DIGIT = /\p{Nd}/u;

// Any script is welcome. Quotes, commas and brackets, which could name a second recipient, are not.
const WORD = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = "[\\p{L}\\p{M}\\p{N}-]+";
const ADDRESS = new RegExp(`^${WORD}(\\.${WORD})*@(${LABEL}\\.)+\\p{L}${LABEL}$`, "u");

const MAX_ADDRESS_LENGTH = 254;
// Room for 200 of the longest emoji. Normalising more would be slow.
const MAX_PASSWORD_UNITS = 4000;

function tidyAddress(typed: string): string {
  return typed.normalize("NFKC").replace(INVISIBLE, "").replaceAll("’", "'").trim().toLowerCase();
}

/** Unicode keeps the digits of every script in runs from zero to nine. */
function valueOf(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before += 1;
  return before % 10;
}

export const emailAddress = z
  .string()
  .trim()
  .min(1, { error: "empty", abort: true })
  .max(MAX_ADDRESS_LENGTH, { abort: true })
  .overwrite(tidyAddress)
  // Again, since one typed character can stand for several.
  .max(MAX_ADDRESS_LENGTH, { abort: true })
  .refine((address) => ADDRESS.test(address), "invalid")
  .meta({ format: "idn-email" });

export const password = z.string().max(MAX_PASSWORD_UNITS, { abort: true });

export const newPassword = password
  .refine((typed) => countGraphemes(typed) >= passwordLength.min, "too_short")
  .refine((typed) => countGraphemes(typed) <= passwordLength.max, "too_long")
  .meta({ description: `${passwordLength.min} to ${passwordLength.max} graphemes` });

export const mailedCode = z
  .string()
  .max(200, { abort: true })
  .overwrite((typed) =>
    [...typed]
      .filter((character) => DIGIT.test(character))
      .map(valueOf)
      .join(""),
  )
  .meta({ description: "Six digits of any script; whatever stands between them is ignored" });
