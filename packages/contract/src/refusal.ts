import { z } from "zod";
import { ceilings, quotas, type LimitName } from "./limits";

const refusals = {
  invalid_input: [400, "Some of the input is not valid."],
  invalid_code: [400, "That code is wrong or has expired."],
  invalid_receipt: [400, "The store did not confirm this purchase."],
  unauthenticated: [401, "Sign in first."],
  invalid_credentials: [401, "The email or the password is wrong."],
  oath_required: [403, "Swear to the current charter first."],
  suspended: [403, "A jury has suspended you."],
  citizen_required: [403, "Only Citizens can do this."],
  membership_required: [403, "Join the Space first."],
  blocked: [403, "A block stands between you and this member."],
  forbidden: [403, "You can't do this."],
  not_found: [404, "There is nothing here."],
  already_reported: [409, "You have already reported this."],
  already_judged: [409, "A jury has already judged this text."],
  already_voted: [409, "Your vote is already locked."],
  already_stated: [409, "You have already given your statement."],
  name_taken: [409, "That name is taken."],
  receipt_in_use: [409, "This purchase belongs to another member."],
  under_review: [409, "This can't change while a jury reviews it."],
  closed: [409, "This is closed."],
  too_large: [413, "The request is larger than 256 kB."],
  rate_limited: [429, "You have reached a limit."],
  internal: [500, "Something went wrong on our side."],
  unavailable: [503, "Isego is briefly unavailable. Try again."],
} as const satisfies Record<string, readonly [status: number, message: string]>;
export type RefusalCode = keyof typeof refusals;

/** Why a field was refused, with the words that the API's English message uses for it. */
export const fieldReasons = {
  invalid: "is not valid",
  empty: "is empty",
  too_short: "is too short",
  too_long: "is too long",
  out_of_range: "is out of range",
  broken_characters: "holds a NUL or half of a surrogate pair",
  overloaded_character: "holds a character of more than 32 code points",
  too_many_mentions: "mentions more than 10 members",
  duplicate: "holds the same entry twice",
  outdated: "is no longer the current one",
  not_citable: "is not a conduct article of the current charter",
} as const;
export type FieldReason = keyof typeof fieldReasons;

const keysOf = <Key extends string>(table: Record<Key, unknown>): Key[] =>
  Object.keys(table) as Key[];

const refusalDetails = z.object({
  fields: z.record(z.string(), z.enum(keysOf(fieldReasons))).optional(),
  suspendedUntil: z.iso.datetime().optional(),
  limit: z.enum(keysOf<LimitName>({ ...quotas, ...ceilings })).optional(),
  /** When a rolling limit lets the member in again. A ceiling has no such time. */
  retryAt: z.iso.datetime().optional(),
});
export type RefusalDetails = z.infer<typeof refusalDetails>;

export const refusalBody = z
  .object({
    error: refusalDetails.extend({ code: z.enum(keysOf(refusals)), message: z.string() }),
  })
  .meta({ id: "Refusal" });
export type RefusalBody = z.infer<typeof refusalBody>;

/** A "no" that the API gives on purpose. Services throw it and the app translates its code. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly code: RefusalCode;
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}, message?: string) {
    const [status, usualMessage] = refusals[code];
    super(message ?? usualMessage);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  static fromBody({ error: { code, message, ...details } }: RefusalBody): Refusal {
    return new Refusal(code, details, message);
  }

  toBody(): RefusalBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}
