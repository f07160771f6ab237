import { pushTopics, type PushTopic } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  usePushConsent,
  usePushSettings,
  useUpdatePushSettings,
} from "../../hooks/notifications/use-push";
import { NotLoaded } from "../layout/not-loaded";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { ToggleRow } from "../ui/toggle-row";

function PushToggle({ topic, on }: { topic: PushTopic; on: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdatePushSettings();
  return (
    <ToggleRow
      label={t(`push.topics.${topic}`)}
      on={isPending ? Boolean(variables[topic]) : on}
      onChange={(next) => mutate({ [topic]: next })}
    />
  );
}

export function PushToggles(): ReactNode {
  const { t } = useTranslation();
  const query = usePushSettings();
  const settings = query.data;
  const { permission, request } = usePushConsent();

  return (
    <Card tight title={t("notifications.title")}>
      {permission && permission !== "granted" && (
        <View className="gap-2 py-2">
          <Notice
            icon="notifications-off"
            message={t(permission === "denied" ? "push.off" : "push.offerHint")}
          />
          <Button compact look="quiet" label={t("push.allow")} onPress={request} />
        </View>
      )}
      {settings ? (
        pushTopics.map((topic) => <PushToggle key={topic} topic={topic} on={settings[topic]} />)
      ) : (
        <NotLoaded query={query} />
      )}
    </Card>
  );
}
