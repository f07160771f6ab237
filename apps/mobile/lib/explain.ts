import {
  ceilings,
  maxMentions,
  quotas,
  Refusal,
  type FieldReason,
  type RefusalCode,
  type RefusalDetails,
  type TextRule,
} from "@isego/contract";
import { t } from "i18next";
import { StoreError } from "../device/billing";
import { NoAnswer } from "./connection";
import { formatDate } from "./format";

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}

export function explainField(reason: FieldReason, rule?: TextRule): string {
  if (reason === "too_long" || reason === "too_short") {
    return rule ? t(`field.${reason}`, { min: rule.min, max: rule.max }) : t("field.invalid");
  }
  return t(`field.${reason}`, { max: maxMentions });
}

function explainLimit({ limit, retryAt }: RefusalDetails): string {
  const when = retryAt ? formatDate(retryAt, "moment") : "";
  switch (limit) {
    case "posts":
    case "reports":
    case "comments":
    case "follows":
    case "spaces":
    case "proposals":
      return t(`limit.${limit}`, { max: quotas[limit].max, when });
    case "postEdits":
    case "following":
    case "spacesJoined":
      return t(`limit.${limit}`, { max: ceilings[limit] });
    default:
      return t("refusal.rate_limited");
  }
}

/** What went wrong and what to do next, in the member's language. */
export function explain(error: unknown): string {
  if (error instanceof NoAnswer) return t(`failure.${error.reason}`);
  if (error instanceof StoreError) return t(`upgrade.store.${error.reason}`);
  if (!(error instanceof Refusal)) return t("failure.unexpected");

  const { code, details } = error;
  const [fieldReason] = Object.values(details.fields ?? {});
  if (fieldReason) return explainField(fieldReason);
  if (code === "rate_limited") return explainLimit(details);
  const until = details.suspendedUntil ? formatDate(details.suspendedUntil, "moment") : "";
  return t(`refusal.${code}`, { until });
}
