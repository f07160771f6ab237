import type { Case, Report } from "@isego/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CaseCard } from "../../../components/jury/case-card";
import { HowJuriesWork } from "../../../components/jury/how-juries-work";
import { PagedList } from "../../../components/layout/paged-list";
import { TabScreen } from "../../../components/layout/tab-screen";
import { PushOffer } from "../../../components/notification/push-offer";
import { ReportCard } from "../../../components/report/report-card";
import { EmptyState } from "../../../components/ui/empty-state";
import { Segmented } from "../../../components/ui/segmented";
import { useMe } from "../../../hooks/account/use-me";
import { usePaged } from "../../../hooks/data/use-paged";
import { lists } from "../../../runtime/lists";

const names = ["summons", "reports", "cases"] as const;
const sources = { summons: lists.summons, reports: lists.myReports, cases: lists.myCases };
const icons = { summons: "gavel", reports: "outlined-flag", cases: "balance" } as const;

const renderRow = ({ item }: { item: Case | Report }): ReactElement =>
  "role" in item ? <CaseCard juryCase={item} /> : <ReportCard report={item} />;

export default function Jury(): ReactNode {
  const { t } = useTranslation();
  const isCitizen = useMe().tier === "citizen";
  const { list } = useLocalSearchParams();
  const name = names.find((known) => known === list) ?? "summons";

  return (
    <TabScreen title={t("tabs.jury")}>
      <PagedList
        list={usePaged<Case | Report>(sources[name])}
        renderItem={renderRow}
        header={
          <>
            <Segmented
              values={names}
              selected={name}
              labelOf={(value) => t(`jury.lists.${value}.title`)}
              onSelect={(value) => router.setParams({ list: value })}
            />
            {name === "summons" && isCitizen && <PushOffer />}
          </>
        }
        empty={
          name === "summons" && !isCitizen ? (
            <HowJuriesWork />
          ) : (
            <EmptyState
              icon={icons[name]}
              title={t(`jury.lists.${name}.empty`)}
              hint={t(`jury.lists.${name}.hint`)}
            />
          )
        }
      />
    </TabScreen>
  );
}
