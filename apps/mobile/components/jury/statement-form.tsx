import { routes, textRules } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../hooks/data/use-draft-form";
import { useGiveStatement } from "../../hooks/jury/use-cases";
import { showToast } from "../../stores/overlay-store";
import { TextField } from "../form/text-field";
import { askToConfirm } from "../overlay/confirm";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";

export function StatementForm({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const give = useGiveStatement();
  const draft = useDraftForm({
    name: `statement/${caseId}`,
    schema: routes.giveStatement.body,
    blank: { text: "" },
  });

  const send = draft.submit(
    ({ text }) => give.mutateAsync({ id: caseId, text }),
    () => showToast(t("statement.sent")),
  );

  function confirm(): void {
    askToConfirm({
      title: t("statement.confirmTitle"),
      hint: t("statement.confirmHint"),
      action: t("common.confirm"),
      onConfirm: send,
    });
  }

  return (
    <Card>
      <Text variant="small" tone="ink-soft">
        {t("statement.hint")}
      </Text>
      <TextField
        control={draft.form.control}
        name="text"
        label={t("statement.yours")}
        rule={textRules.statement}
      />
      <Notice icon="visibility-off" message={t("statement.anonymous")} />
      <Button
        label={t("statement.send")}
        busy={give.isPending}
        onPress={() => void draft.form.handleSubmit(confirm)()}
      />
    </Card>
  );
}
