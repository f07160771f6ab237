import type { Notification } from "@isego/contract";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenNotification } from "../../hooks/notifications/use-notifications";
import { nameOf, plainText } from "../../lib/describe";
import { Avatar } from "../ui/avatar";
import { Card } from "../ui/card";
import { IconDisc } from "../ui/icon-disc";
import { Text } from "../ui/text";
import { Age } from "../ui/time";

function headlineOf(t: TFunction, { kind, actor, case: juryCase }: Notification): string {
  if (kind !== "verdict") return t(`notifications.kinds.${kind}`, { name: nameOf(actor) });
  return t(`notifications.closed.${juryCase?.role ?? "reporter"}`);
}

function detailOf(t: TFunction, notification: Notification): string {
  if (notification.kind !== "verdict")
    return notification.proposal?.title ?? plainText(notification);
  const verdict = notification.case?.verdict;
  return verdict
    ? t("jury.verdictIs", { verdict: t(`verdict.${verdict}.name`) })
    : t("jury.stage.void");
}

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const open = useOpenNotification();
  const unread = notification.readAt === null;
  const detail = detailOf(t, notification);

  return (
    <Card onPress={() => open(notification)}>
      <View className="flex-row gap-3">
        {notification.actor ? (
          <Avatar member={notification.actor} />
        ) : (
          <IconDisc name={notification.proposal ? "how-to-vote" : "gavel"} />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant={unread ? "bodyStrong" : "body"}>{headlineOf(t, notification)}</Text>
          {detail !== "" && (
            <Text variant="small" tone="ink-soft" numberOfLines={2}>
              {detail}
            </Text>
          )}
          <Text variant="caption" tone="ink-faint">
            <Age since={notification.createdAt} />
          </Text>
        </View>
        {unread && (
          <View
            role="img"
            aria-label={t("notifications.unread")}
            className="mt-2 size-2.5 rounded-full bg-accent"
          />
        )}
      </View>
    </Card>
  );
}
