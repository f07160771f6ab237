import type { Comment } from "@isego/contract";
import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type PressableProps } from "react-native";
import { useDeleteComment } from "../../hooks/threads/use-write-comment";
import { nameOf } from "../../lib/describe";
import { isLive } from "../../lib/is-live";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { openSheet } from "../../stores/overlay-store";
import { ItemBody } from "../item/item-body";
import { ItemMenu } from "../item/item-menu";
import { Avatar } from "../ui/avatar";
import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { Press } from "../ui/press";
import { Tag } from "../ui/tag";
import { Text, type Tone } from "../ui/text";
import { Age } from "../ui/time";
import { Rails } from "./rails";

interface Props {
  comment: Comment;
  /** It was written by the post's author. */
  byAuthor: boolean;
  folded: boolean;
  highlighted: boolean;
  onToggleFold(id: string): void;
  /** Left out where the post takes no more comments. */
  onReply?(comment: Comment): void;
}

function CommentMenu({ comment }: { comment: Comment }): ReactNode {
  const deleteComment = useDeleteComment();
  return <ItemMenu type="comment" item={comment} onDelete={() => deleteComment(comment)} />;
}

function RowAction({
  label,
  tone = "ink-faint",
  ...props
}: PressableProps & { label: string; tone?: Tone }): ReactNode {
  return (
    <Press {...props} className="min-h-11 min-w-11 justify-center pe-4">
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Press>
  );
}

export const CommentRow = memo(function CommentRow({
  comment,
  byAuthor,
  folded,
  highlighted,
  onToggleFold,
  onReply,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { author, replyCount } = comment;
  const readable = comment.text !== null;

  return (
    <Rails depth={comment.depth}>
      <View
        role="article"
        aria-current={highlighted}
        className={clsx(
          "-mx-2 rounded-field px-2",
          highlighted ? "bg-wash" : "bg-canvas",
          !readable && "pt-3",
        )}
      >
        {readable && (
          <View className="flex-row items-center">
            <Press
              disabled={!author}
              onPress={() => author && goTo(paths.member(author.id))}
              className="min-h-11 shrink flex-row items-center gap-2"
            >
              <Avatar member={author} size="small" />
              <View className="shrink flex-row flex-wrap items-center gap-x-2">
                <Text variant="smallStrong" numberOfLines={1} className="shrink">
                  {nameOf(author)}
                </Text>
                {byAuthor && <Tag label={t("thread.author")} />}
                <Text variant="caption" tone="ink-faint" className="shrink-0">
                  <Age since={comment.createdAt} />
                </Text>
              </View>
            </Press>
            <View className="-me-2 ms-auto">
              <IconButton
                icon="more-vert"
                look="bare"
                label={t("thread.menu")}
                onPress={() => openSheet(<CommentMenu comment={comment} />)}
              />
            </View>
          </View>
        )}
        {comment.replyTo && (
          <Notice
            icon="subdirectory-arrow-right"
            message={t("thread.replyingTo", { name: comment.replyTo.displayName })}
          />
        )}
        <ItemBody item={comment} muted={comment.muted} foldable />
        <View className="-mt-1.5 min-h-5 flex-row flex-wrap">
          {isLive(comment) && onReply && (
            <RowAction
              label={t("thread.reply")}
              aria-label={t("thread.replyTo", { name: nameOf(author) })}
              onPress={() => onReply(comment)}
            />
          )}
          {replyCount > 0 && (
            <RowAction
              label={folded ? t("thread.unfold", { count: replyCount }) : t("thread.fold")}
              tone={folded ? "accent-ink" : undefined}
              aria-expanded={!folded}
              onPress={() => onToggleFold(comment.id)}
            />
          )}
        </View>
      </View>
    </Rails>
  );
});
