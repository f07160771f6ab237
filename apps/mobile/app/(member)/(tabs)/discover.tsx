import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchBox } from "../../../components/feed/search-box";
import {
  SearchResults,
  searchScopes,
  type SearchScope,
} from "../../../components/feed/search-results";
import { Suggestions } from "../../../components/feed/suggestions";
import { PagedList } from "../../../components/layout/paged-list";
import { TabScreen } from "../../../components/layout/tab-screen";
import { renderPost } from "../../../components/post/post-card";
import { EmptyState } from "../../../components/ui/empty-state";
import { Segmented } from "../../../components/ui/segmented";
import { Text } from "../../../components/ui/text";
import { usePaged } from "../../../hooks/data/use-paged";
import { lists } from "../../../runtime/lists";

function Everyone(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      list={usePaged(lists.discover)}
      renderItem={renderPost}
      header={
        <>
          <Suggestions most={2} />
          <Text role="heading" variant="bodyStrong" className="px-1">
            {t("search.latest")}
          </Text>
        </>
      }
      empty={
        <EmptyState icon="explore" title={t("search.noPosts")} hint={t("search.noPostsHint")} />
      }
      endLine={t("feed.end")}
    />
  );
}

export default function Discover(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [scope, setScope] = useState<SearchScope>("posts");

  return (
    <TabScreen title={t("tabs.discover")}>
      <View className="gap-3 px-4 pb-3">
        <SearchBox onSearch={setQuery} />
        {query !== "" && (
          <Segmented
            values={searchScopes}
            selected={scope}
            labelOf={(value) => t(`search.scopes.${value}`)}
            onSelect={setScope}
          />
        )}
      </View>
      {query ? (
        <SearchResults key={`${scope} ${query}`} scope={scope} query={query} />
      ) : (
        <Everyone />
      )}
    </TabScreen>
  );
}
