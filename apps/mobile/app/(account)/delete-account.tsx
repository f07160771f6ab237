import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/screen";
import { ScrollBody } from "../../components/layout/scroll-body";
import { Button } from "../../components/ui/button";
import { Card } from "../../components/ui/card";
import { ChoiceRow } from "../../components/ui/choice-row";
import { FeatureRow } from "../../components/ui/feature-row";
import { Notice } from "../../components/ui/notice";
import { useMe } from "../../hooks/account/use-me";
import { useRequestDeletion } from "../../hooks/account/use-my-data";
import { useManageSubscription } from "../../hooks/billing/use-purchases";
import { goBack } from "../../lib/navigation";

export default function DeleteAccount(): ReactNode {
  const { t } = useTranslation();
  const request = useRequestDeletion();
  const manage = useManageSubscription();
  const hasSubscription = useMe().citizenSource === "yearly";
  const [eraseContent, setEraseContent] = useState(false);

  return (
    <Screen title={t("deletion.request")}>
      <ScrollBody>
        <Card>
          <FeatureRow
            icon="schedule"
            title={t("deletion.wait.title")}
            hint={t("deletion.wait.hint")}
          />
          <FeatureRow
            icon="person-off"
            title={t("deletion.erased.title")}
            hint={t("deletion.erased.hint")}
          />
          <FeatureRow
            icon="forum"
            title={t("deletion.kept.title")}
            hint={t("deletion.kept.hint")}
          />
          <ChoiceRow
            role="checkbox"
            label={t("deletion.eraseText")}
            checked={eraseContent}
            onPress={() => setEraseContent(!eraseContent)}
          />
        </Card>
        <Card>
          <Notice
            icon="info-outline"
            tone={hasSubscription ? "caution" : "ink-soft"}
            message={t("deletion.storeReminder")}
          />
          <Button compact look="quiet" label={t("subscription.manage")} onPress={manage.mutate} />
        </Card>
        <Button
          look="danger"
          label={t("deletion.confirm")}
          busy={request.isPending}
          onPress={() => request.mutate({ eraseContent }, { onSuccess: goBack })}
        />
      </ScrollBody>
    </Screen>
  );
}
