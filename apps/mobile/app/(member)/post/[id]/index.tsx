import type { Comment } from "@isego/contract";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PendingBody } from "../../../../components/layout/not-loaded";
import { Screen } from "../../../../components/layout/screen";
import {
  commentDraftName,
  ReplyBar,
  type ReplyBarHandle,
} from "../../../../components/thread/reply-bar";
import { ThreadList } from "../../../../components/thread/thread-list";
import { IconButton } from "../../../../components/ui/icon-button";
import { useFetched } from "../../../../hooks/data/use-entity";
import { useSharePost } from "../../../../hooks/posts/use-share-post";
import { useRouteId } from "../../../../hooks/use-route-id";
import { isLive } from "../../../../lib/is-live";
import { useRuntime } from "../../../../providers/runtime-provider";
import { entities } from "../../../../runtime/entities";

export default function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const linkedId = useLocalSearchParams<{ comment?: string }>().comment;
  const query = useFetched(entities.post, id);
  const share = useSharePost();
  const [sentId, setSentId] = useState<string>();
  const replyBar = useRef<ReplyBarHandle>(null);
  const reply = useCallback((comment: Comment) => replyBar.current?.replyTo(comment), []);

  const post = query.data;
  const isOpen = post !== undefined && isLive(post);

  // Words that were typed stay within reach when their post goes.
  const hasDraft = useRuntime().drafts.read(commentDraftName(id)) !== undefined;

  return (
    <Screen
      key={id}
      title={t("post.title")}
      end={isOpen && <IconButton icon="share" label={t("post.share")} onPress={() => share(id)} />}
      footer={
        (isOpen || hasDraft) && (
          <ReplyBar
            ref={replyBar}
            postId={id}
            isPostLive={isOpen}
            onSent={(comment) => setSentId(comment.id)}
          />
        )
      }
    >
      {post ? (
        <ThreadList
          post={post}
          linkedId={linkedId}
          highlightedId={sentId ?? linkedId}
          onReply={isOpen ? reply : undefined}
        />
      ) : (
        <PendingBody query={query} />
      )}
    </Screen>
  );
}
