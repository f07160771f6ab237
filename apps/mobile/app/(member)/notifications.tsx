import type { Notification } from "@isego/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/layout/paged-list";
import { Screen } from "../../components/layout/screen";
import { NotificationRow } from "../../components/notification/notification-row";
import { PushOffer } from "../../components/notification/push-offer";
import { EmptyState } from "../../components/ui/empty-state";
import { IconButton } from "../../components/ui/icon-button";
import { usePaged } from "../../hooks/data/use-paged";
import { useBadges } from "../../hooks/notifications/use-badges";
import { useMarkAllRead } from "../../hooks/notifications/use-notifications";
import { lists } from "../../runtime/lists";

const renderRow = ({ item }: { item: Notification }): ReactElement => (
  <NotificationRow notification={item} />
);

export default function Notifications(): ReactNode {
  const { t } = useTranslation();
  const list = usePaged(lists.notifications);
  const unread = useBadges().notifications;
  const markAllRead = useMarkAllRead();
  const newest = list.items?.[0];

  return (
    <Screen
      title={t("notifications.title")}
      end={
        newest &&
        unread > 0 && (
          <IconButton
            icon="done-all"
            label={t("notifications.markAllRead")}
            busy={markAllRead.isPending}
            onPress={() => markAllRead.mutate(newest)}
          />
        )
      }
    >
      <PagedList
        list={list}
        renderItem={renderRow}
        header={<PushOffer />}
        empty={
          <EmptyState
            icon="notifications-none"
            title={t("notifications.empty")}
            hint={t("notifications.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
