import type { Case } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { Quote } from "../item/quote";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { CaseHeading } from "./case-heading";
import { CaseStory } from "./case-story";

export function CaseCard({ juryCase }: { juryCase: Case }): ReactNode {
  const { t } = useTranslation();
  const [text] = juryCase.versions;
  return (
    <Card onPress={() => goTo(paths.case(juryCase.id))}>
      <CaseHeading
        article={juryCase.article}
        stage={juryCase.state}
        deadline={juryCase.deadline}
        isAuthor={juryCase.role === "author"}
      />
      {text !== undefined && (
        <Quote>
          <Text tone="ink-soft" numberOfLines={4}>
            {text}
          </Text>
        </Quote>
      )}
      {juryCase.role === "author" && (
        <CaseStory isAuthor stage={juryCase.state} progress={juryCase} />
      )}
      {juryCase.role === "author" && juryCase.canGiveStatement && (
        <Notice icon="edit" tone="accent-ink" message={t("statement.invite")} />
      )}
      {juryCase.role === "juror" &&
        (juryCase.myVote ? (
          <Notice icon="lock" message={t("jury.voted")} />
        ) : (
          <Notice icon="how-to-vote" tone="accent-ink" message={t("jury.awaitsVote")} />
        ))}
    </Card>
  );
}
