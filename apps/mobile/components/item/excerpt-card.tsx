import type { Item } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { placeholderOf, plainText } from "../../lib/describe";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";
import { Age } from "../ui/time";

/** The opening of a post or a comment, away from its thread. */
export function ExcerptCard({ item, onPress }: { item: Item; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption" tone="ink-faint">
          <Age since={item.createdAt} />
        </Text>
        {item.state === "under_review" && (
          <Tag icon="gavel" tone="caution" label={t("item.underReview")} />
        )}
        {item.state === "hidden" && <Tag icon="gavel" tone="caution" label={placeholderOf(item)} />}
        <View className="ms-auto">
          <Icon name="chevron-right" tone="ink-faint" size={20} />
        </View>
      </View>
      {item.reported ? (
        <Notice icon="outlined-flag" message={t("item.reported")} />
      ) : (
        <Text numberOfLines={6}>{plainText(item)}</Text>
      )}
    </Card>
  );
}
