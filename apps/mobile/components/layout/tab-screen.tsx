import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../hooks/account/use-me";
import { useBadges } from "../../hooks/notifications/use-badges";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { Avatar } from "../ui/avatar";
import { IconButton } from "../ui/icon-button";
import { Press } from "../ui/press";
import { Screen } from "./screen";

function Bell(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useBadges();
  const label =
    notifications > 0
      ? t("notifications.bell", { count: notifications })
      : t("notifications.title");
  return (
    <IconButton
      icon="notifications-none"
      label={label}
      badge={notifications}
      onPress={() => goTo(paths.notifications)}
    />
  );
}

function MyAvatar(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Press aria-label={t("member.myProfile")} onPress={() => goTo(paths.member(me.id))}>
      <Avatar member={me} />
    </Press>
  );
}

export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen title={title} start={<Bell />} end={<MyAvatar />}>
      {children}
    </Screen>
  );
}
