import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../../components/layout/paged-list";
import { TabScreen } from "../../../components/layout/tab-screen";
import { renderSpace } from "../../../components/space/space-row";
import { Button } from "../../../components/ui/button";
import { EmptyState } from "../../../components/ui/empty-state";
import { Segmented } from "../../../components/ui/segmented";
import { useGuard, useMe } from "../../../hooks/account/use-me";
import { usePaged } from "../../../hooks/data/use-paged";
import { goTo } from "../../../lib/navigation";
import { paths } from "../../../lib/paths";
import { lists } from "../../../runtime/lists";

const scopes = ["allSpaces", "mySpaces"] as const;

export default function Spaces(): ReactNode {
  const { t } = useTranslation();
  const guard = useGuard();
  const isCitizen = useMe().tier === "citizen";
  const [scope, setScope] = useState<(typeof scopes)[number]>("allSpaces");

  return (
    <TabScreen title={t("tabs.spaces")}>
      <PagedList
        list={usePaged(lists[scope])}
        renderItem={renderSpace}
        header={
          <>
            <Segmented
              values={scopes}
              selected={scope}
              labelOf={(value) => t(`space.${value}.title`)}
              onSelect={setScope}
            />
            <Button
              compact
              look="quiet"
              icon={isCitizen ? "add" : "lock-outline"}
              label={t("space.create")}
              onPress={() => guard("citizen", () => goTo(paths.newSpace))}
            />
          </>
        }
        empty={
          <EmptyState
            icon="groups"
            title={t(`space.${scope}.empty`)}
            hint={t(`space.${scope}.hint`)}
          />
        }
      />
    </TabScreen>
  );
}
