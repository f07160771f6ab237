import type { Post } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nameOf } from "../../lib/describe";
import { formatDate } from "../../lib/format";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { openSheet } from "../../stores/overlay-store";
import { MemberName } from "../member/member-name";
import { Avatar } from "../ui/avatar";
import { IconButton } from "../ui/icon-button";
import { Press } from "../ui/press";
import { Span, Text } from "../ui/text";
import { Age } from "../ui/time";
import { PostMenu } from "./post-menu";

/** Who wrote a post, when and where. In detail it gives the full date. */
export function PostHeader({ post, inDetail }: { post: Post; inDetail?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { author, space } = post;

  return (
    <View className="flex-row items-center gap-3">
      <Press
        aria-label={t("member.profileOf", { name: nameOf(author) })}
        disabled={!author}
        onPress={() => author && goTo(paths.member(author.id))}
      >
        <Avatar member={author} />
      </Press>
      <View className="flex-1">
        <MemberName
          member={author}
          onPress={author ? () => goTo(paths.member(author.id)) : undefined}
        />
        <Text variant="caption" tone="ink-faint" numberOfLines={2}>
          {inDetail ? formatDate(post.createdAt, "moment") : <Age since={post.createdAt} />}
          {post.editedAt !== null && !inDetail && ` · ${t("post.edited")}`}
          {space && " · "}
          {space && (
            <Span
              role="link"
              className="font-strong text-accent-ink"
              onPress={() => goTo(paths.space(space.id))}
            >
              {space.name}
            </Span>
          )}
        </Text>
      </View>
      <View className="-me-3">
        <IconButton
          icon="more-vert"
          look="bare"
          label={t("post.menu")}
          onPress={() => openSheet(<PostMenu post={post} leaveOnDelete={inDetail} />)}
        />
      </View>
    </View>
  );
}
