import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Offers } from "../../components/billing/offers";
import { Screen } from "../../components/layout/screen";
import { ScrollBody } from "../../components/layout/scroll-body";
import { SubscriptionStatus } from "../../components/settings/subscription-status";
import { Button } from "../../components/ui/button";
import { Card } from "../../components/ui/card";
import { FeatureRow } from "../../components/ui/feature-row";
import { Text } from "../../components/ui/text";
import { useMe } from "../../hooks/account/use-me";
import { useRestore } from "../../hooks/billing/use-purchases";
import { useOpenHostedPage } from "../../hooks/use-hosted-page";
import { goBack } from "../../lib/navigation";

const benefits = [
  { name: "organise", icon: "groups" },
  { name: "decide", icon: "how-to-vote" },
  { name: "judge", icon: "gavel" },
] as const;

export default function Upgrade(): ReactNode {
  const { t } = useTranslation();
  const isCitizen = useMe().tier === "citizen";
  const [cameAsVisitor] = useState(!isCitizen);
  const restore = useRestore();
  const openPage = useOpenHostedPage();

  return (
    <Screen title={t("upgrade.title")}>
      <ScrollBody>
        {isCitizen && (
          <Card>
            <SubscriptionStatus />
          </Card>
        )}
        <View className="gap-3 px-1 pb-2">
          <Text role="heading" variant="title">
            {t(isCitizen ? "upgrade.already" : "upgrade.action")}
          </Text>
          {benefits.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={t(`upgrade.benefits.${name}.title`)}
              hint={t(`upgrade.benefits.${name}.hint`)}
            />
          ))}
        </View>
        {isCitizen && cameAsVisitor ? (
          <Button label={t("common.done")} onPress={goBack} />
        ) : (
          <Offers />
        )}
        <View className="flex-row flex-wrap justify-center">
          <View className="w-full">
            <Button
              compact
              look="bare"
              label={t("upgrade.restore")}
              busy={restore.isPending}
              onPress={restore.mutate}
            />
          </View>
          <Button
            compact
            look="bare"
            label={t("settings.privacy")}
            onPress={() => openPage("privacy")}
          />
          <Button
            compact
            look="bare"
            label={t("settings.terms")}
            onPress={() => openPage("terms")}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
