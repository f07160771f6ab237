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
  /** The viewer wrote the reported item, so a verdict must not look like a success. */
  isAuthor?: boolean;
}

export function CaseHeading({ article, stage, deadline, isAuthor }: Props): ReactNode {
  const { t } = useTranslation();
  const isSuccess = stage === "decided" && !isAuthor;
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
          icon={isSuccess ? "check" : undefined}
          tone={isSuccess ? "good" : "ink-soft"}
        />
      )}
    </View>
  );
}
