import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMe } from "../../hooks/account/use-me";
import { useExportData } from "../../hooks/account/use-my-data";
import { useSignOut } from "../../hooks/account/use-session";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { useRuntime } from "../../providers/runtime-provider";
import { askToConfirm } from "../overlay/confirm";
import { Card } from "../ui/card";
import { MenuRow } from "../ui/menu-row";
import { Text } from "../ui/text";

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { drafts } = useRuntime();
  const exportData = useExportData();
  const signOut = useSignOut();

  function confirmSignOut(): void {
    askToConfirm({
      title: t("settings.signOutTitle"),
      hint: t(drafts.isEmpty() ? "settings.signOutHint" : "settings.signOutDraftsHint"),
      action: t("settings.signOut"),
      danger: true,
      onConfirm: signOut,
    });
  }

  return (
    <Card tight title={t("settings.account")}>
      <View className="py-2">
        <Text variant="small" tone="ink-soft">
          {t("settings.signedInAs", { email: me.email })}
        </Text>
      </View>
      <MenuRow
        icon="download"
        label={t("settings.export")}
        busy={exportData.isPending}
        onPress={exportData.mutate}
      />
      {!me.deletion && (
        <MenuRow
          icon="delete-outline"
          label={t("deletion.request")}
          leadsOn
          onPress={() => goTo(paths.deleteAccount)}
        />
      )}
      <MenuRow icon="logout" danger label={t("settings.signOut")} onPress={confirmSignOut} />
    </Card>
  );
}
