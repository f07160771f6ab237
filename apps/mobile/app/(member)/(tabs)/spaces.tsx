import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionedList, type Section } from "../../../components/layout/sectioned-list";
import { TabScreen } from "../../../components/layout/tab-screen";
import { renderSpace } from "../../../components/space/space-row";
import { Button } from "../../../components/ui/button";
import { useGuard } from "../../../hooks/account/use-guard";
import { useMe } from "../../../hooks/account/use-me";
import { goTo } from "../../../lib/navigation";
import { paths } from "../../../lib/paths";
import { lists } from "../../../runtime/lists";

export default function Spaces(): ReactNode {
  const { t } = useTranslation();
  const guard = useGuard();
  const isCitizen = useMe().tier === "citizen";
  const section = (name: "allSpaces" | "mySpaces"): Section<string> => ({
    name,
    source: lists[name],
    render: renderSpace,
    icon: "groups",
    words: t(`space.${name}`, { returnObjects: true }),
  });

  return (
    <TabScreen title={t("tabs.spaces")}>
      <SectionedList
        sections={[section("allSpaces"), section("mySpaces")]}
        below={
          <Button
            compact
            look="quiet"
            icon={isCitizen ? "add" : "lock-outline"}
            label={t("space.create")}
            onPress={() => guard("citizen", () => goTo(paths.newSpace))}
          />
        }
      />
    </TabScreen>
  );
}
