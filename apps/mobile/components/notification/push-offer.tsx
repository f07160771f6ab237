import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePushConsent } from "../../hooks/notifications/use-push";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { FeatureRow } from "../ui/feature-row";

/** Asks for the permission where its use is plain, and only until the member has answered. */
export function PushOffer(): ReactNode {
  const { t } = useTranslation();
  const { permission, request } = usePushConsent();
  if (permission !== "undetermined") return null;
  return (
    <Card>
      <FeatureRow
        icon="notifications-active"
        title={t("push.offerTitle")}
        hint={t("push.offerHint")}
      />
      <Button compact look="quiet" label={t("push.allow")} onPress={request} />
    </Card>
  );
}
