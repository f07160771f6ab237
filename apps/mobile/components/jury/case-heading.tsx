import type { Article, ReportStage } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { articleName } from "../../lib/describe";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";
import { Countdown } from "../ui/time";

interface Props {
  article: Pick<Article, "code" | "title">;
  stage: ReportStage;
  deadline: string | null;
}

export function CaseHeading({ article, stage, deadline }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="bodyStrong" className="shrink">
        {articleName(article)}
      </Text>
      {stage === "deliberating" && deadline ? (
        <Countdown deadline={deadline} />
      ) : (
        <Tag
          label={t(`jury.stage.${stage}`)}
          icon={stage === "decided" ? "check" : undefined}
          tone={stage === "decided" ? "good" : "ink-soft"}
        />
      )}
    </View>
  );
}
