import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The outlines of cards that are on their way. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
      {["opacity-100", "opacity-70", "opacity-40"].map((fade) => (
        <View key={fade} className={clsx("gap-3 rounded-card bg-card p-4", fade)}>
          <View className="flex-row items-center gap-3">
            <View className="size-11 rounded-full bg-raised" />
            <View className="h-3.5 w-2/5 rounded-full bg-raised" />
          </View>
          <View className="h-3.5 rounded-full bg-raised" />
          <View className="h-3.5 rounded-full bg-raised" />
          <View className="h-3.5 w-3/5 rounded-full bg-raised" />
        </View>
      ))}
    </View>
  );
}
