import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColours } from "../../providers/theme-provider";
import type { Tone } from "./text";

export function Spinner({ tone = "accent-ink" }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColours()[tone]} />;
}
