import type { Report } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { placeholderOf, plainText } from "../../lib/describe";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { Quote } from "../item/quote";
import { CaseHeading } from "../jury/case-heading";
import { CaseSteps } from "../jury/case-steps";
import { CaseStory } from "../jury/case-story";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { useOpenReport } from "./report-sheet";

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const { item, targetType } = report;

  return (
    <Card>
      <CaseHeading
        article={{ code: report.articleCode, title: report.articleTitle }}
        stage={report.stage}
        deadline={report.deadline}
      />
      {item.text === null ? (
        <Quote>
          <Text tone="ink-faint">{placeholderOf(item)}</Text>
        </Quote>
      ) : (
        <Press
          onPress={() => goTo(paths.post(report.postId, targetType === "comment" ? item.id : null))}
        >
          <Quote>
            <Text tone="ink-soft" numberOfLines={4}>
              {plainText(item)}
            </Text>
          </Quote>
        </Press>
      )}
      <CaseSteps stage={report.stage} hasJury={report.deadline !== null} />
      <CaseStory stage={report.stage} progress={report} lapsesAt={report.lapsesAt} />
      {report.canReportAgain && (
        <Button
          compact
          look="quiet"
          label={t("report.again")}
          onPress={() => openReport(targetType, item)}
        />
      )}
    </Card>
  );
}
