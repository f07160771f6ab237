import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Feed } from "../../hooks/posts/use-feed";
import { PagedList } from "../layout/paged-list";
import { renderPost } from "../post/post-card";
import { EmptyState } from "../ui/empty-state";
import { Suggestions } from "./suggestions";

export function FeedList({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const [placeIndex] = useState(() =>
    Math.max(0, feed.items?.indexOf(feed.readPlace() ?? "") ?? 0),
  );

  // The offers outlast the first follow, which fills the Feed, until the member leaves the screen.
  const isEmpty = feed.items?.length === 0;
  const isFocused = useIsFocused();
  const [wasEmpty, setWasEmpty] = useState(false);
  const offering = isEmpty || (wasEmpty && isFocused);
  if (offering !== wasEmpty) setWasEmpty(offering);

  return (
    <PagedList
      list={feed}
      renderItem={renderPost}
      initialScrollIndex={placeIndex || undefined}
      onPlace={feed.keepPlace}
      header={
        offering && (
          <>
            <EmptyState icon="dynamic-feed" title={t("feed.empty")} hint={t("feed.emptyHint")} />
            <Suggestions most={3} />
          </>
        )
      }
      empty={null}
      endLine={t("feed.end")}
    />
  );
}
