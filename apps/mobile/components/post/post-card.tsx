import { reactionKinds, type Post } from "@isego/contract";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, type PressableProps } from "react-native";
import { useCached } from "../../hooks/data/use-entity";
import { useToggleReaction } from "../../hooks/posts/use-post-choices";
import { nameOf, plainText } from "../../lib/describe";
import { formatAge, formatCount } from "../../lib/format";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { entities } from "../../runtime/entities";
import { serverNow } from "../../stores/clock-store";
import { openSheet } from "../../stores/overlay-store";
import { ItemBody } from "../item/item-body";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { PostHeader } from "./post-header";
import { PostMenu } from "./post-menu";
import { Reactions } from "./reactions";

/** A screen reader takes the card in one stop, and reaches its controls as these actions. */
function useSpokenCard(post: Post): PressableProps {
  const { t } = useTranslation();
  const toggle = useToggleReaction();
  const { author } = post;

  const actions = [
    ...reactionKinds.map((kind) => ({
      label:
        post.myReaction === kind
          ? t("reaction.undo", { name: t(`reaction.${kind}`) })
          : t(`reaction.${kind}`),
      run: () => toggle(post, kind),
    })),
    ...(author
      ? [
          {
            label: t("member.profileOf", { name: author.displayName }),
            run: () => goTo(paths.member(author.id)),
          },
        ]
      : []),
    { label: t("post.menu"), run: () => openSheet(<PostMenu post={post} />) },
  ];
  const spoken = [
    nameOf(author),
    formatAge(post.createdAt, serverNow()),
    post.space?.name,
    post.state === "under_review" && t("item.underReview"),
    post.reported ? t("item.reported") : plainText(post),
    t("thread.count", { count: post.commentCount }),
  ];

  return {
    "aria-label": spoken.filter(Boolean).join(". "),
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}

function LivePostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const open = (): void => goTo(paths.post(post.id));

  return (
    <Pressable
      {...useSpokenCard(post)}
      role="article"
      onPress={open}
      className="gap-2.5 rounded-card bg-card px-4 pb-1.5 pt-3.5 active:opacity-90"
    >
      <PostHeader post={post} />
      <ItemBody item={post} foldable />
      <View className="flex-row flex-wrap items-center border-t border-line pt-1.5">
        {post.state !== "hidden" && <Reactions post={post} />}
        <Press
          aria-label={t("thread.count", { count: post.commentCount })}
          onPress={open}
          className="ms-auto min-h-11 min-w-11 grow flex-row items-center justify-end gap-1 pe-1"
        >
          <Icon name="chat-bubble-outline" size={19} tone="ink-faint" />
          {post.commentCount > 0 && (
            <Text variant="smallStrong" tone="ink-faint" maxFontSizeMultiplier={1.4}>
              {formatCount(post.commentCount)}
            </Text>
          )}
        </Press>
      </View>
    </Pressable>
  );
}

const PostCard = memo(function PostCard({ id }: { id: string }): ReactNode {
  const post = useCached(entities.post, id);
  return post && post.text !== null ? <LivePostCard post={post} /> : null;
});

export const renderPost = ({ item }: { item: string }): ReactElement => <PostCard id={item} />;
