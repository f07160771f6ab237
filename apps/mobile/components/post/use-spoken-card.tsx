import { reactionKinds, type Post } from "@isego/contract";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";
import { useToggleReaction } from "../../hooks/posts/use-post-choices";
import { nameOf, placeholderOf, plainText } from "../../lib/describe";
import { formatAge } from "../../lib/format";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { serverNow } from "../../stores/clock-store";
import { openSheet } from "../../stores/overlay-store";
import { PostMenu } from "./post-menu";

/** A screen reader takes the card in one stop, and reaches its controls as these actions. */
export function useSpokenCard(post: Post): PressableProps {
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
    author?.tier === "citizen" && t("tier.citizen"),
    formatAge(post.createdAt, serverNow()),
    post.editedAt && t("post.edited"),
    post.state === "hidden" && placeholderOf(post),
    post.space?.name,
    post.state === "under_review" && t("item.underReview"),
    post.reported ? t("item.reported") : plainText(post),
    ...reactionKinds.map(
      (kind) => post.reactions[kind] > 0 && `${t(`reaction.${kind}`)}, ${post.reactions[kind]}`,
    ),
    t("thread.count", { count: post.commentCount }),
  ];

  return {
    "aria-label": spoken.filter(Boolean).join(". "),
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}
