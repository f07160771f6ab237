import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/data/use-action";
import type { Feed } from "../../hooks/posts/use-feed";
import { PagedList } from "../layout/paged-list";
import { renderPost } from "../post/post-card";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Suggestions } from "./suggestions";

function EmptyFeedHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="dynamic-feed" title={t("feed.empty")} hint={t("feed.emptyHint")} />
      <Suggestions most={3} />
    </>
  );
}

function NewestPostsButton({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useAction(feed.loadFirstPage);
  return (
    <Button
      compact
      look="quiet"
      icon="arrow-upward"
      label={t("feed.showNewest")}
      busy={isRunning}
      onPress={run}
    />
  );
}

export function FeedList({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const [anchorIndex] = useState(() =>
    Math.max(0, feed.items?.indexOf(feed.getAnchorPostId() ?? "") ?? 0),
  );

  // The first follow fills the Feed, but the suggestions stay until the screen loses focus.
  const isEmpty = feed.items?.length === 0;
  const isFocused = useIsFocused();
  const [wasEmpty, setWasEmpty] = useState(false);
  const showsSuggestions = isEmpty || (wasEmpty && isFocused);
  if (showsSuggestions !== wasEmpty) setWasEmpty(showsSuggestions);

  return (
    <PagedList
      list={feed}
      renderItem={renderPost}
      initialScrollIndex={anchorIndex || undefined}
      onAnchorChange={feed.setAnchorPostId}
      header={
        feed.isTruncated ? (
          <NewestPostsButton feed={feed} />
        ) : (
          showsSuggestions && <EmptyFeedHeader />
        )
      }
      empty={null}
      endLine={t("feed.end")}
    />
  );
}
