import type { Profile } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMe } from "../../hooks/account/use-me";
import { formatCount, formatDate } from "../../lib/format";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { MemberText } from "../item/member-text";
import { Avatar } from "../ui/avatar";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Press } from "../ui/press";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";
import { FollowButton } from "./follow-button";
import { SilenceButton, type SilenceKind } from "./silence-button";

const silenceKinds: SilenceKind[] = ["blocked", "muted"];

function Figure({
  count,
  label,
  onPress,
}: {
  count: number;
  label: string;
  onPress?(): void;
}): ReactNode {
  const className = "min-h-11 grow items-center justify-center px-1";
  const content = (
    <>
      <Text variant="leadStrong">{formatCount(count)}</Text>
      <Text variant="caption" tone="ink-faint">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Press onPress={onPress} className={className}>
      {content}
    </Press>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}

export function ProfileCard({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const open = (page: "followers" | "following") => () => goTo(paths.memberPage(member.id, page));

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar member={member} size="large" />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="heading">
            {member.displayName}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Tag
              label={t(`tier.${member.tier}`)}
              tone={member.tier === "citizen" ? "accent-ink" : "ink-soft"}
            />
            {member.followsYou && <Tag label={t("member.followsYou")} tone="ink-soft" />}
          </View>
          <Text variant="caption" tone="ink-faint">
            {t("member.joined", { date: formatDate(member.createdAt, "month") })}
          </Text>
        </View>
      </View>
      {member.bio !== "" && <MemberText text={member.bio} tone="ink-soft" foldable />}
      <View className="flex-row flex-wrap border-t border-line pt-2">
        <Figure
          count={member.postCount}
          label={t("member.figures.posts", { count: member.postCount })}
        />
        <Figure
          count={member.followerCount}
          label={t("member.figures.followers", { count: member.followerCount })}
          onPress={open("followers")}
        />
        <Figure
          count={member.followingCount}
          label={t("member.following.title")}
          onPress={open("following")}
        />
      </View>
      {silenceKinds
        .filter((kind) => member[kind])
        .map((kind) => (
          <Notice
            key={kind}
            icon={kind === "muted" ? "volume-off" : "block"}
            message={t(`silence.${kind}.state`)}
          >
            <SilenceButton member={member} kind={kind} />
          </Notice>
        ))}
      {member.id === me.id && (
        <Button
          compact
          look="quiet"
          icon="edit"
          label={t("member.edit")}
          onPress={() => goTo(paths.editProfile)}
        />
      )}
      <FollowButton member={member} />
    </Card>
  );
}
