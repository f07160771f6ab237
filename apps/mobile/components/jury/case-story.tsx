import { verdicts, type CaseProgress, type ReportStage } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDate } from "../../lib/format";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";

interface Props {
  stage: ReportStage;
  progress: CaseProgress;
  lapsesAt?: string | null;
  /** The viewer wrote the reported item. */
  isAuthor?: boolean;
}

/** Where a report or a case stands, in words: what is awaited, or what the jury decided. */
export function CaseStory({ stage, progress, lapsesAt, isAuthor }: Props): ReactNode {
  const { t } = useTranslation();
  const { verdict, totals, closedAt, deadline } = progress;
  const moment = closedAt ?? deadline ?? lapsesAt;

  return (
    <View className="gap-1">
      {verdict && (
        <Text variant="bodyStrong">
          {t("jury.verdictIs", { verdict: t(`verdict.${verdict}.name`) })}
        </Text>
      )}
      {verdict && (
        <Text variant="small" tone="ink-soft">
          {t(isAuthor ? `verdictForAuthor.${verdict}` : `verdict.${verdict}.effect`)}
        </Text>
      )}
      <Text variant="small" tone="ink-faint">
        {t(`jury.story.${stage}`, { date: moment && formatDate(moment, "moment") })}
      </Text>
      {totals && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {verdicts
            .filter((option) => totals[option] > 0)
            .map((option) => (
              <Tag
                key={option}
                tone="ink-soft"
                label={`${totals[option]} × ${t(`verdict.${option}.name`)}`}
              />
            ))}
        </View>
      )}
    </View>
  );
}
