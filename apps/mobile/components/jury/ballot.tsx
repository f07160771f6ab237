import { verdicts, type JurorCase, type Verdict } from "@isego/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCastVerdict } from "../../hooks/jury/use-cases";
import { askToConfirm } from "../overlay/confirm";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ChoiceGroup, ChoiceRow } from "../ui/choice-row";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";

export function Ballot({ juryCase }: { juryCase: JurorCase }): ReactNode {
  const { t } = useTranslation();
  const cast = useCastVerdict(juryCase.id);
  const [picked, setPicked] = useState<Verdict | null>(null);
  const { myVote } = juryCase;

  function confirm(verdict: Verdict): void {
    askToConfirm({
      title: t("jury.confirmTitle", { verdict: t(`verdict.${verdict}.name`) }),
      hint: t("jury.confirmHint"),
      action: t("jury.confirm"),
      onConfirm: () => cast(verdict),
    });
  }

  if (myVote) {
    return (
      <Card title={t("jury.yourVerdict")}>
        <Text variant="bodyStrong">{t(`verdict.${myVote}.name`)}</Text>
        <Notice icon="lock" message={t("jury.voted")} />
      </Card>
    );
  }
  if (juryCase.state !== "deliberating") return null;
  return (
    <Card title={t("jury.yourVerdict")}>
      <Text variant="small" tone="ink-soft">
        {t("jury.conductOnly")}
      </Text>
      <ChoiceGroup label={t("jury.yourVerdict")}>
        {verdicts.map((verdict) => (
          <ChoiceRow
            key={verdict}
            label={t(`verdict.${verdict}.name`)}
            hint={t(`verdict.${verdict}.effect`)}
            checked={verdict === picked}
            onPress={() => setPicked(verdict)}
          />
        ))}
      </ChoiceGroup>
      <Notice icon="balance" message={t("jury.split")} />
      <Button
        label={t("jury.submit")}
        disabled={!picked}
        onPress={() => picked && confirm(picked)}
      />
    </Card>
  );
}
