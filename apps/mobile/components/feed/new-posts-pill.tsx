import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNewPosts } from "../../hooks/posts/use-feed";
import { Button } from "../ui/button";

export function NewPostsPill({ shownIds }: { shownIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { count, andMore, show } = useNewPosts(shownIds);
  if (count === 0) return null;

  return (
    <View className="absolute top-1 z-10 self-center">
      <Button
        compact
        icon="arrow-upward"
        label={andMore ? t("feed.manyNewPosts", { n: count }) : t("feed.newPosts", { count })}
        onPress={show}
      />
    </View>
  );
}
