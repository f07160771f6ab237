import type { Charter } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDate } from "../../lib/format";
import { Card } from "../ui/card";
import { Markdown } from "../ui/markdown";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";

export function CharterText({ charter }: { charter: Charter }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {charter.articles.map((article) => (
        <Card key={article.code}>
          <View className="flex-row items-center gap-2">
            <Tag label={article.code} />
            <Text role="heading" variant="leadStrong" className="shrink">
              {article.title}
            </Text>
          </View>
          <Markdown source={article.body} />
        </Card>
      ))}
      <Text variant="caption" tone="ink-faint" className="text-center">
        {t("charter.version", {
          version: charter.version,
          date: formatDate(charter.publishedAt, "date"),
        })}
      </Text>
    </>
  );
}
