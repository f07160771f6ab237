import type { Comment, Post } from "@isego/contract";
import type { FlashListRef } from "@shopify/flash-list";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { useThread } from "../../hooks/threads/use-thread";
import type { ThreadRow, ThreadSort } from "../../lib/thread/thread-rows";
import { PagedList } from "../layout/paged-list";
import { PostInDetail } from "../post/post-in-detail";
import { EmptyState } from "../ui/empty-state";
import { CommentRow } from "./comment-row";
import { GapRow } from "./gap-row";
import { ThreadHeading } from "./thread-heading";

interface Props {
  post: Post;
  /** The comment that a link led to. */
  linkedId: string | undefined;
  /** The comment to mark and to bring into view. */
  highlightedId: string | undefined;
  onReply?(comment: Comment): void;
}

const kindOf = (row: ThreadRow): string => row.kind;

/** A post with its comments beneath it. */
export function ThreadList({ post, linkedId, highlightedId, onReply }: Props): ReactNode {
  const { t } = useTranslation();
  const [sort, setSort] = useState<ThreadSort>("oldest");
  const [foldedIds, setFoldedIds] = useState<ReadonlySet<string>>(new Set());
  const view = useMemo(() => ({ postId: post.id, sort, linkedId }), [post.id, sort, linkedId]);
  const thread = useThread(view, foldedIds);

  const toggleFold = useCallback((id: string) => {
    setFoldedIds(
      (ids) => new Set(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id]),
    );
  }, []);

  const reply = useCallback(
    (comment: Comment) => {
      // Or the reply would land out of sight.
      setFoldedIds((ids) => new Set([...ids].filter((id) => id !== comment.id)));
      onReply?.(comment);
    },
    [onReply],
  );

  const list = useRef<FlashListRef<ThreadRow>>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const highlightedIndex = thread.items?.findIndex(({ id }) => id === highlightedId) ?? -1;
  const targetId = isLaidOut && highlightedIndex >= 0 ? highlightedId : undefined;
  const scrollToTarget = useEffectEvent(() =>
    list.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.6, animated: false }),
  );
  useEffect(() => {
    if (targetId) void scrollToTarget();
  }, [targetId]);

  const authorId = post.author?.id;
  const renderRow = ({ item }: { item: ThreadRow }): ReactElement =>
    item.kind === "gap" ? (
      <GapRow key={item.id} view={view} rootId={item.rootId} size={item.size} />
    ) : (
      <CommentRow
        comment={item.comment}
        byAuthor={authorId !== undefined && item.comment.author?.id === authorId}
        folded={item.folded}
        highlighted={item.id === highlightedId}
        onToggleFold={toggleFold}
        onReply={onReply && reply}
      />
    );

  return (
    <PagedList
      joined
      list={thread}
      listRef={list}
      onLoad={() => setLaidOut(true)}
      renderItem={renderRow}
      getItemType={kindOf}
      header={
        <>
          <PostInDetail post={post} />
          <ThreadHeading count={post.commentCount} sort={sort} onSort={setSort} />
        </>
      }
      empty={
        onReply ? (
          <EmptyState
            icon="chat-bubble-outline"
            title={t("thread.empty")}
            hint={t("thread.emptyHint")}
          />
        ) : null
      }
    />
  );
}
