import type { Author } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nameOf } from "../../lib/describe";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";

/** A name with its tier badge. Null is a deleted member. */
export function MemberName({
  member,
  onPress,
}: {
  member: Author | null;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text
        variant="bodyStrong"
        tone={member ? "ink" : "ink-faint"}
        numberOfLines={2}
        onPress={onPress}
        className="shrink"
      >
        {nameOf(member)}
      </Text>
      {member?.tier === "citizen" && <Tag label={t("tier.citizen")} />}
    </View>
  );
}
