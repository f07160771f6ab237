import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import mark from "../../assets/mark.png";
import { Screen } from "../../components/layout/screen";
import { ScrollBody } from "../../components/layout/scroll-body";
import { LanguageSheet } from "../../components/settings/language-sheet";
import { Button } from "../../components/ui/button";
import { FeatureRow } from "../../components/ui/feature-row";
import { PickerChip } from "../../components/ui/picker-chip";
import { Text } from "../../components/ui/text";
import { useLocale } from "../../hooks/account/use-locale";
import { languageNames } from "../../lib/language";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { openSheet } from "../../stores/overlay-store";

const promises = [
  { name: "speak", icon: "forum" },
  { name: "juries", icon: "gavel" },
  { name: "charter", icon: "menu-book" },
] as const;

export default function Welcome(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const locale = useLocale();
  return (
    <Screen
      start={null}
      end={
        <PickerChip
          icon="language"
          label={t("settings.language")}
          value={languageNames[locale]}
          onPress={() => openSheet(<LanguageSheet />)}
        />
      }
    >
      <ScrollBody>
        <View className="grow gap-6 px-2 pt-6">
          <View className="flex-row items-center gap-3">
            <Image aria-hidden source={mark} style={{ width: 64, height: 64 }} />
            <Text role="heading" variant="wordmark" maxFontSizeMultiplier={1.3}>
              {t("common.appName")}
            </Text>
          </View>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {t("welcome.pitch")}
          </Text>
          <View className="gap-4">
            {promises.map(({ name, icon }) => (
              <FeatureRow
                key={name}
                icon={icon}
                title={t(`welcome.${name}.title`)}
                hint={t(`welcome.${name}.hint`)}
              />
            ))}
          </View>
        </View>
      </ScrollBody>
      <View className="gap-3 px-6 pb-6 pt-3" style={{ marginBottom: bottom }}>
        <Button label={t("welcome.signUp")} onPress={() => goTo(paths.signIn("signUp"))} />
        <Button
          look="quiet"
          label={t("welcome.signIn")}
          onPress={() => goTo(paths.signIn("signIn"))}
        />
      </View>
    </Screen>
  );
}
