import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { formatAge, formatTimeLeft } from "../../lib/format";
import { Tag } from "./tag";

/** Goes inside a `Text`. It alone is drawn again as time passes. */
export function Age({ since }: { since: string }): ReactNode {
  // The wording follows the language.
  useTranslation();
  return formatAge(since, useNow());
}

export function Countdown({ deadline }: { deadline: string }): ReactNode {
  useTranslation();
  return <Tag icon="schedule" tone="caution" label={formatTimeLeft(deadline, useNow())} />;
}
