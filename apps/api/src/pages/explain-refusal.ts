import type { FieldReason, Locale, Refusal } from "@isego/contract";
import { texts, type Texts } from "./texts";

/** What is wrong, by the name of the field to show it beside. `form` is for the whole form. */
type Problems = Partial<Record<string, string>>;

function explainField(field: string, reason: FieldReason, words: Texts["problems"]): Problems {
  if (field === "email") return { email: reason === "empty" ? words.emailEmpty : words.email };
  if (field !== "password" && field !== "newPassword") return { code: words.code };
  return { [field]: reason === "too_long" ? words.passwordLong : words.passwordShort };
}

/** "in 14 minutes": the server doesn't know the reader's time zone. */
function describeWait(until: Date, now: Date, locale: Locale): string {
  const minutes = Math.max(1, Math.ceil((until.getTime() - now.getTime()) / 60_000));
  const relative = new Intl.RelativeTimeFormat(locale);
  return minutes > 90
    ? relative.format(Math.ceil(minutes / 60), "hour")
    : relative.format(minutes, "minute");
}

export function explainRefusal({ code, details }: Refusal, now: Date, locale: Locale): Problems {
  const words = texts[locale].problems;
  const { fields, limit, retryAt } = details;

  if (code === "invalid_code") return { code: words.code };
  if (code === "invalid_credentials") return { password: words.credentials };
  if (fields) {
    const each = Object.entries(fields).map(([field, why]) => explainField(field, why, words));
    return Object.assign({}, ...each) as Problems;
  }
  if (limit && retryAt) {
    const explain = words.limits[limit as keyof typeof words.limits];
    return { form: explain(describeWait(new Date(retryAt), now, locale)) };
  }
  return { form: words.unavailable };
}
