import type { ReportStage } from "@isego/contract";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../ui/text";

const steps = ["reported", "opened", "drawn", "verdict"] as const;

function stepsDone(stage: ReportStage, hasJury: boolean): number {
  if (stage === "waiting" || stage === "lapsed") return 1;
  if (stage === "decided") return 4;
  return hasJury ? 3 : 2;
}

/** The way from a report to a verdict. The words under it say the same to a screen reader. */
export function CaseSteps({ stage, hasJury }: { stage: ReportStage; hasJury: boolean }): ReactNode {
  const { t } = useTranslation();
  const done = stepsDone(stage, hasJury);
  return (
    <View aria-hidden className="flex-row gap-1">
      {steps.map((step, index) => (
        <View key={step} className="flex-1 gap-1">
          <View className={clsx("h-1 rounded-full", index < done ? "bg-accent" : "bg-line")} />
          <Text
            variant="tiny"
            tone={index < done ? "ink" : "ink-faint"}
            maxFontSizeMultiplier={1.2}
          >
            {t(`jury.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
