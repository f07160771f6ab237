import type { Case, Report } from "@isego/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CaseCard } from "../../../components/jury/case-card";
import { HowJuriesWork } from "../../../components/jury/how-juries-work";
import { SectionedList, type Sections } from "../../../components/layout/sectioned-list";
import { TabScreen } from "../../../components/layout/tab-screen";
import { ReportCard } from "../../../components/report/report-card";
import { useMe } from "../../../hooks/account/use-me";
import { lists } from "../../../runtime/lists";

const renderCase = ({ item }: { item: Case }): ReactElement => <CaseCard juryCase={item} />;
const renderReport = ({ item }: { item: Report }): ReactElement => <ReportCard report={item} />;

export default function Jury(): ReactNode {
  const { t } = useTranslation();
  const { list } = useLocalSearchParams<{ list?: string }>();
  const words = t("jury.lists", { returnObjects: true });
  const sections: Sections<Case | Report> = [
    {
      name: "summons",
      source: lists.summons,
      render: renderCase,
      icon: "gavel",
      words: words.summons,
      instead: useMe().tier === "visitor" ? <HowJuriesWork /> : undefined,
    },
    {
      name: "reports",
      source: lists.myReports,
      render: renderReport,
      icon: "outlined-flag",
      words: words.reports,
    },
    {
      name: "cases",
      source: lists.myCases,
      render: renderCase,
      icon: "balance",
      words: words.cases,
    },
  ];

  return (
    <TabScreen title={t("tabs.jury")}>
      <SectionedList
        sections={sections}
        selected={list}
        onSelect={(name) => router.setParams({ list: name })}
      />
    </TabScreen>
  );
}
