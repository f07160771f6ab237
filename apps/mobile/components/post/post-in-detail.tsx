import type { Post } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isLive } from "../../lib/is-live";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { ItemBody } from "../item/item-body";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Press } from "../ui/press";
import { PostHeader } from "./post-header";
import { Reactions } from "./reactions";

export function PostInDetail({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  if (post.text === null)
    return (
      <Card>
        <ItemBody item={post} />
      </Card>
    );

  return (
    <Card>
      <PostHeader post={post} inDetail />
      <ItemBody item={post} variant="lead" />
      {post.editedAt !== null && (
        <Press
          onPress={() => goTo(paths.postPage(post.id, "history"))}
          className="-my-2 min-h-11 justify-center"
        >
          <Notice icon="history" message={`${t("post.edited")} · ${t("post.history")}`} />
        </Press>
      )}
      {isLive(post) && (
        <View className="flex-row flex-wrap gap-1">
          <Reactions post={post} named />
        </View>
      )}
    </Card>
  );
}
