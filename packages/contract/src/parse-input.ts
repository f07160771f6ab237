import type { z } from "zod";
import { fieldReasons, Refusal, type FieldReason } from "./refusal";

// Enough to mend a form; a body made of faults gets no answer of its own size.
const MAX_FIELDS_NAMED = 20;

export function invalidInput(fields: Record<string, FieldReason>): Refusal {
  const causes = Object.entries(fields).map(([name, why]) => `${name} ${fieldReasons[why]}`);
  return new Refusal("invalid_input", { fields }, `${causes.join("; ")}.`);
}

/** Our own checks give their reason as the issue's message; Zod's are sorted by kind. */
function reasonFor(issue: z.core.$ZodIssue): FieldReason {
  if (issue.message in fieldReasons) return issue.message as FieldReason;
  if (issue.code !== "too_small" && issue.code !== "too_big") return "invalid";
  if (issue.origin !== "string" && issue.origin !== "array") return "out_of_range";
  return issue.code === "too_small" ? "too_short" : "too_long";
}

/** The cleaned input, or an `invalid_input` refusal that names each field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues
    .slice(0, MAX_FIELDS_NAMED)
    .map((issue) => [issue.path.join(".") || "body", reasonFor(issue)] as const);
  throw invalidInput(Object.fromEntries(fields));
}
