import type { Case } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { articleName } from "../../lib/describe";
import { MemberText } from "../item/member-text";
import { Quote } from "../item/quote";
import { Card } from "../ui/card";
import { Markdown } from "../ui/markdown";
import { CaseHeading } from "./case-heading";
import { CaseSteps } from "./case-steps";
import { CaseStory } from "./case-story";
import { SuspensionNotice } from "./suspension-notice";

export function Quotes({ title, texts }: { title: string; texts: string[] }): ReactNode {
  if (texts.length === 0) return null;
  return (
    <Card title={title}>
      {texts.map((text, index) => (
        <Quote key={index}>
          <MemberText text={text} />
        </Quote>
      ))}
    </Card>
  );
}

/** What author and jurors both see: where the case stands, the text on trial, and the article. */
export function CaseFacts({
  juryCase,
  children,
}: {
  juryCase: Case;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { article, versions } = juryCase;
  const isAuthor = juryCase.role === "author";
  // The author's account deletion can erase the copy while the case is open.
  const isTextErased = versions.length === 0 && juryCase.closedAt === null;
  return (
    <>
      <Card>
        <CaseHeading
          article={article}
          stage={juryCase.state}
          deadline={juryCase.deadline}
          isAuthor={isAuthor}
        />
        <CaseSteps stage={juryCase.state} hasJury={juryCase.deadline !== null} />
        <CaseStory stage={juryCase.state} progress={juryCase} isAuthor={isAuthor} />
        {isAuthor && juryCase.verdict === "suspend7" && <SuspensionNotice />}
      </Card>
      {juryCase.role === "juror" && (
        <Quotes
          title={t("jury.textAbove")}
          texts={juryCase.textAbove.map((text) => text ?? t("jury.textGone"))}
        />
      )}
      <Quotes
        title={t(`jury.reported.${juryCase.targetType}`)}
        texts={isTextErased ? [t("jury.textGone")] : versions.slice(0, 1)}
      />
      <Quotes title={t("post.history")} texts={versions.slice(1)} />
      {children}
      <Card title={t("jury.article", { name: articleName(article) })}>
        <Markdown source={article.body} variant="small" />
      </Card>
    </>
  );
}
