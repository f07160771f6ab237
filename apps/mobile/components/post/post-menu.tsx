import type { Post } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGuard } from "../../hooks/account/use-guard";
import { useMe } from "../../hooks/account/use-me";
import { useSetConversationMuted, useSetSaved } from "../../hooks/posts/use-post-choices";
import { useSharePost } from "../../hooks/posts/use-share-post";
import { useDeletePost } from "../../hooks/posts/use-write-post";
import { goBack, goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { showToast } from "../../stores/overlay-store";
import { ItemMenu } from "../item/item-menu";
import { SheetMenuRow } from "../ui/menu-row";

interface Props {
  post: Post;
  /** The screen under the menu shows this post alone. */
  leaveOnDelete?: boolean;
}

export function PostMenu({ post, leaveOnDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const guard = useGuard();
  const setSaved = useSetSaved();
  const setMuted = useSetConversationMuted();
  const share = useSharePost();
  const deletePost = useDeletePost();

  async function onDelete(): Promise<void> {
    await deletePost(post);
    showToast(t("post.deleted"));
  }

  return (
    <ItemMenu
      type="post"
      item={post}
      onDelete={onDelete}
      onDeleted={leaveOnDelete ? goBack : undefined}
    >
      {post.author?.id === me.id && post.state === "visible" && (
        <SheetMenuRow
          icon="edit"
          label={t("post.edit")}
          onPress={() => guard("goodStanding", () => goTo(paths.postPage(post.id, "edit")))}
        />
      )}
      <SheetMenuRow
        icon={post.saved ? "bookmark" : "bookmark-border"}
        label={t(post.saved ? "post.unsave" : "post.save")}
        onPress={() => setSaved(post, !post.saved)}
      />
      <SheetMenuRow icon="share" label={t("post.share")} onPress={() => share(post.id)} />
      {post.editedAt !== null && (
        <SheetMenuRow
          icon="history"
          label={t("post.history")}
          onPress={() => goTo(paths.postPage(post.id, "history"))}
        />
      )}
      <SheetMenuRow
        icon={post.conversationMuted ? "notifications-none" : "notifications-off"}
        label={t(post.conversationMuted ? "post.unmuteConversation" : "post.muteConversation")}
        onPress={() => setMuted(post, !post.conversationMuted)}
      />
    </ItemMenu>
  );
}
