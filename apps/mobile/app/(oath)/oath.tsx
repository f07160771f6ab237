import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { CharterText } from "../../components/charter/charter-text";
import { OathForm } from "../../components/charter/oath-form";
import { ReadToEnd } from "../../components/charter/read-to-end";
import { PendingBody } from "../../components/layout/not-loaded";
import { Screen } from "../../components/layout/screen";
import { Card } from "../../components/ui/card";
import { IconButton } from "../../components/ui/icon-button";
import { Text } from "../../components/ui/text";
import { useCharter } from "../../hooks/account/use-charter";
import { useMe } from "../../hooks/account/use-me";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";

const ROOM_FOR_PINNED_FORM = 660;

export default function Oath(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const query = useCharter();
  const charter = query.data;
  const [readId, setReadId] = useState<string>();

  // On a small screen or with large text, a pinned form would leave no room for the charter.
  const { height, fontScale } = useWindowDimensions();
  const [isPinned] = useState(height / fontScale >= ROOM_FOR_PINNED_FORM);
  const form = charter && <OathForm charter={charter} hasRead={readId === charter.id} />;

  return (
    <Screen
      aboveKeyboard
      title={t("oath.title")}
      start={null}
      end={
        <IconButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => goTo(paths.settings)}
        />
      }
      footer={isPinned && form}
    >
      {charter ? (
        <ReadToEnd key={charter.id} onEnd={() => setReadId(charter.id)}>
          <Text tone="ink-soft" className="px-1">
            {t(me.displayName ? "oath.changed" : "oath.intro")}
          </Text>
          <CharterText charter={charter} />
          {!isPinned && <Card>{form}</Card>}
        </ReadToEnd>
      ) : (
        <PendingBody query={query} />
      )}
    </Screen>
  );
}
