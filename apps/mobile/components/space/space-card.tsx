import { Refusal, type Access, type Space } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGuard } from "../../hooks/account/use-guard";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { reportFailure } from "../../runtime/report-failure";
import { MemberText } from "../item/member-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { JoinButton } from "./join-button";

export function SpaceCard({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const guard = useGuard();

  function asMember(access: Access, path: string): () => void {
    return () =>
      guard(access, () =>
        space.joined ? goTo(path) : reportFailure(new Refusal("membership_required")),
      );
  }

  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" variant="title">
          {space.name}
        </Text>
        <Text variant="caption" tone="ink-faint">
          {t("space.members", { count: space.memberCount })}
          {space.organiser && ` · ${t("space.organisedBy", { name: space.organiser.displayName })}`}
        </Text>
      </View>
      {space.description !== "" && <MemberText text={space.description} tone="ink-soft" foldable />}
      {space.joined && (
        <Button
          compact
          icon="edit"
          label={t("space.write")}
          onPress={asMember("goodStanding", paths.compose(space.id))}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow">
          <JoinButton space={space} />
        </View>
        <View className="max-w-full grow">
          <Button
            compact
            look="quiet"
            icon="how-to-vote"
            label={t("proposal.create")}
            onPress={asMember("citizen", paths.spacePage(space.id, "propose"))}
          />
        </View>
      </View>
    </Card>
  );
}
