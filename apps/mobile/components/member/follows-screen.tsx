import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePaged } from "../../hooks/data/use-paged";
import { useRouteId } from "../../hooks/use-route-id";
import { lists } from "../../runtime/lists";
import { PagedList } from "../layout/paged-list";
import { Screen } from "../layout/screen";
import { EmptyState } from "../ui/empty-state";
import { renderMember } from "./member-row";

export function FollowsScreen({ side }: { side: "followers" | "following" }): ReactNode {
  const { t } = useTranslation();
  const list = usePaged(lists[side](useRouteId()));
  return (
    <Screen title={t(`member.${side}.title`)}>
      <PagedList
        list={list}
        renderItem={renderMember}
        empty={
          <EmptyState
            icon="people-outline"
            title={t("member.nobody")}
            hint={t(`member.${side}.hint`)}
          />
        }
      />
    </Screen>
  );
}
