import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCached } from "../../hooks/data/use-entity";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { entities } from "../../runtime/entities";
import { ActionRow } from "../ui/action-row";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { JoinButton } from "./join-button";

export function SpaceRow({ id, described }: { id: string; described?: boolean }): ReactNode {
  const { t } = useTranslation();
  const space = useCached(entities.space, id);
  const open = (): void => goTo(paths.space(id));
  if (!space) return null;

  return (
    <View className="gap-2 py-1.5">
      <ActionRow action={<JoinButton space={space} />}>
        <Press onPress={open} className="flex-row items-center gap-3">
          <View className="size-11 items-center justify-center rounded-field bg-raised">
            <Icon name="groups" tone="accent-ink" />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {space.name}
            </Text>
            <Text variant="caption" tone="ink-faint">
              {t("space.members", { count: space.memberCount })}
            </Text>
          </View>
        </Press>
      </ActionRow>
      {described && space.description !== "" && (
        <Text variant="small" tone="ink-soft" numberOfLines={2} onPress={open}>
          {space.description}
        </Text>
      )}
    </View>
  );
}

export const renderSpace = ({ item }: { item: string }): ReactElement => (
  <Card tight>
    <SpaceRow id={item} described />
  </Card>
);
