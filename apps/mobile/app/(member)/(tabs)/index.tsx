import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FeedList } from "../../../components/feed/feed-list";
import { NewPostsPill } from "../../../components/feed/new-posts-pill";
import { TabScreen } from "../../../components/layout/tab-screen";
import { useFeed } from "../../../hooks/posts/use-feed";

export default function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed();
  return (
    <TabScreen title={t("tabs.feed")}>
      {feed.items && <NewPostsPill shownIds={feed.items} />}
      {/* A new list starts at its top. Scrolling there would race with the new rows. */}
      <FeedList key={feed.scrollResetCount} feed={feed} />
    </TabScreen>
  );
}
