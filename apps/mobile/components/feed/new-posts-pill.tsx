import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNewPosts } from "../../hooks/posts/use-feed";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

export function NewPostsPill({ shownIds }: { shownIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { count, hasMore, showPosts } = useNewPosts(shownIds);
  if (count === 0) return null;

  return (
    <Press onPress={showPosts} className="absolute -top-5 z-10 min-h-11 justify-center self-center">
      <View className="flex-row items-center gap-1.5 rounded-full bg-accent px-4 py-1.5">
        <Icon name="arrow-upward" size={16} tone="accent-contrast" />
        <Text variant="smallStrong" tone="accent-contrast">
          {hasMore ? t("feed.manyNewPosts", { n: count }) : t("feed.newPosts", { count })}
        </Text>
      </View>
    </Press>
  );
}
