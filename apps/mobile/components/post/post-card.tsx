import type { Post } from "@isego/contract";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useCached } from "../../hooks/data/use-entity";
import { formatCount } from "../../lib/format";
import { isLive } from "../../lib/is-live";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { entities } from "../../runtime/entities";
import { ItemBody } from "../item/item-body";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { PostHeader } from "./post-header";
import { Reactions } from "./reactions";
import { useSpokenCard } from "./use-spoken-card";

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
        {isLive(post) && <Reactions post={post} />}
        <Press
          aria-label={t("thread.count", { count: post.commentCount })}
          onPress={open}
          className="ms-auto min-h-11 min-w-11 grow flex-row items-center justify-end gap-0.5 pe-1"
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
