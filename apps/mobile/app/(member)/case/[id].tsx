import type { AuthorCase, JurorCase } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Ballot } from "../../../components/jury/ballot";
import { CaseFacts, Quotes } from "../../../components/jury/case-facts";
import { StatementForm } from "../../../components/jury/statement-form";
import { PendingBody } from "../../../components/layout/not-loaded";
import { Screen } from "../../../components/layout/screen";
import { ScrollBody } from "../../../components/layout/scroll-body";
import { Card } from "../../../components/ui/card";
import { Notice } from "../../../components/ui/notice";
import { useCase } from "../../../hooks/jury/use-cases";
import { useRouteId } from "../../../hooks/use-route-id";

function ForJuror({ juryCase }: { juryCase: JurorCase }): ReactNode {
  const { t } = useTranslation();
  const { notes, statement, closedAt } = juryCase;
  return (
    <>
      <Quotes title={t("jury.notes")} texts={notes} />
      {statement !== null && <Quotes title={t("statement.theirs")} texts={[statement]} />}
      {statement === null && closedAt === null && (
        <Card title={t("statement.theirs")}>
          <Notice icon="hourglass-empty" message={t("statement.mayCome")} />
        </Card>
      )}
    </>
  );
}

function ForAuthor({ juryCase }: { juryCase: AuthorCase }): ReactNode {
  const { t } = useTranslation();
  if (juryCase.canGiveStatement) return <StatementForm caseId={juryCase.id} />;
  return (
    juryCase.statement !== null && (
      <Quotes title={t("statement.yours")} texts={[juryCase.statement]} />
    )
  );
}

export default function CaseScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCase(useRouteId());

  const juryCase = query.data;

  return (
    <Screen title={t(juryCase?.role === "author" ? "jury.myCase" : "jury.review")}>
      {juryCase ? (
        <ScrollBody>
          <CaseFacts juryCase={juryCase}>
            {juryCase.role === "juror" ? (
              <ForJuror juryCase={juryCase} />
            ) : (
              <ForAuthor juryCase={juryCase} />
            )}
          </CaseFacts>
          {juryCase.role === "juror" && <Ballot juryCase={juryCase} />}
        </ScrollBody>
      ) : (
        <PendingBody query={query} />
      )}
    </Screen>
  );
}
