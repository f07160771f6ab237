import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePushConsent } from "../../hooks/notifications/use-push";
import { Button } from "../ui/button";

/** Asks for the permission where its use is plain, and only until the member has answered. */
export function PushOffer(): ReactNode {
  const { t } = useTranslation();
  const { permission, request } = usePushConsent();
  if (permission !== "undetermined") return null;
  return (
    <Button
      compact
      look="quiet"
      icon="notifications-active"
      label={t("push.allow")}
      onPress={request}
    />
  );
}
