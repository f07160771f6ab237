import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "../../components/layout/screen";
import { ScrollBody } from "../../components/layout/scroll-body";
import { AccountRows } from "../../components/settings/account-rows";
import { LanguageSheet } from "../../components/settings/language-sheet";
import { PushToggles } from "../../components/settings/push-toggles";
import { SubscriptionStatus } from "../../components/settings/subscription-status";
import { Card } from "../../components/ui/card";
import { MenuRow } from "../../components/ui/menu-row";
import { Text } from "../../components/ui/text";
import { useLocale } from "../../hooks/account/use-locale";
import { useMe } from "../../hooks/account/use-me";
import { useManageSubscription, useRestore } from "../../hooks/billing/use-purchases";
import { useOpenHostedPage } from "../../hooks/use-hosted-page";
import { languageNames } from "../../lib/language";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { openSheet } from "../../stores/overlay-store";

export default function Settings(): ReactNode {
  const { t } = useTranslation();
  const { oathRequired, citizenSource } = useMe();
  const locale = useLocale();
  const openPage = useOpenHostedPage();
  const restore = useRestore();
  const manage = useManageSubscription();

  return (
    <Screen title={t("settings.title")}>
      <ScrollBody>
        <Card tight title={t("subscription.title")}>
          <View className="py-2">
            <SubscriptionStatus />
          </View>
          {!oathRequired && citizenSource !== "lifetime" && (
            <MenuRow
              icon="workspace-premium"
              label={t(citizenSource === "none" ? "upgrade.action" : "upgrade.lifetime.buy")}
              leadsOn
              onPress={() => goTo(paths.upgrade)}
            />
          )}
          <MenuRow icon="open-in-new" label={t("subscription.manage")} onPress={manage.mutate} />
          {!oathRequired && (
            <MenuRow
              icon="restore"
              label={t("upgrade.restore")}
              busy={restore.isPending}
              onPress={restore.mutate}
            />
          )}
        </Card>
        <Card tight>
          <MenuRow
            icon="language"
            label={t("settings.language")}
            value={languageNames[locale]}
            onPress={() => openSheet(<LanguageSheet />)}
          />
          <MenuRow
            icon="menu-book"
            label={t("settings.readCharter")}
            leadsOn
            onPress={() => goTo(paths.charter)}
          />
          {!oathRequired && (
            <MenuRow
              icon="volume-off"
              label={t("silence.muted.title")}
              leadsOn
              onPress={() => goTo(paths.silenced("muted"))}
            />
          )}
          {!oathRequired && (
            <MenuRow
              icon="block"
              label={t("silence.blocked.title")}
              leadsOn
              onPress={() => goTo(paths.silenced("blocked"))}
            />
          )}
        </Card>
        <PushToggles />
        <Card tight title={t("settings.about")}>
          <MenuRow
            icon="mail-outline"
            label={t("settings.contact")}
            onPress={() => openPage("contact")}
          />
          <MenuRow
            icon="privacy-tip"
            label={t("settings.privacy")}
            onPress={() => openPage("privacy")}
          />
          <MenuRow
            icon="description"
            label={t("settings.terms")}
            onPress={() => openPage("terms")}
          />
        </Card>
        <AccountRows />
        <Text variant="caption" tone="ink-faint" className="text-center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
