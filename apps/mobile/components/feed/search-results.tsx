import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePaged } from "../../hooks/data/use-paged";
import { lists } from "../../runtime/lists";
import { PagedList } from "../layout/paged-list";
import { renderMember } from "../member/member-row";
import { renderPost } from "../post/post-card";
import { renderSpace } from "../space/space-row";
import { EmptyState } from "../ui/empty-state";

const scopes = {
  posts: { source: lists.foundPosts, render: renderPost },
  members: { source: lists.foundMembers, render: renderMember },
  spaces: { source: lists.foundSpaces, render: renderSpace },
};

export const searchScopes = ["posts", "members", "spaces"] as const;
export type SearchScope = keyof typeof scopes;

export function SearchResults({ scope, query }: { scope: SearchScope; query: string }): ReactNode {
  const { t } = useTranslation();
  const { source, render } = scopes[scope];
  return (
    <PagedList
      list={usePaged(source(query))}
      renderItem={render}
      empty={
        <EmptyState
          icon="search-off"
          title={t(`search.noResults.${scope}`)}
          hint={t("search.noResultsHint")}
        />
      }
    />
  );
}
