import type { Article, Charter } from "@isego/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { articleName } from "../../lib/describe";
import { ChoiceGroup, ChoiceRow } from "../ui/choice-row";
import { Markdown } from "../ui/markdown";
import { Text } from "../ui/text";

interface Props {
  charter: Charter;
  chosenCode: string;
  onChoose(code: string): void;
}

/** The conduct articles. The chosen one is summed up in place, and a second tap opens it whole. */
export function ArticleChoice({ charter, chosenCode, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const summaryOf = ({ body }: Article): string => body.split("\n\n")[0] ?? "";

  return (
    <ChoiceGroup label={t("report.article")}>
      {charter.articles
        .filter(({ reportable }) => reportable)
        .map((article) => {
          const chosen = article.code === chosenCode;
          return (
            <ChoiceRow
              key={article.code}
              label={articleName(article)}
              checked={chosen}
              onPress={() => (chosen ? setWhole(!whole) : onChoose(article.code))}
            >
              {chosen && (
                <Markdown source={whole ? article.body : summaryOf(article)} variant="caption" />
              )}
              {chosen && (
                <Text variant="captionStrong" tone="accent-ink">
                  {t(whole ? "common.showLess" : "common.showMore")}
                </Text>
              )}
            </ChoiceRow>
          );
        })}
    </ChoiceGroup>
  );
}
