import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "../../lib/navigation";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { Banners } from "./banners";

interface Props {
  title?: string;
  /** The control at the top bar's start. A way back, unless told otherwise. */
  start?: ReactNode;
  end?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Shrinks the screen while the keyboard is up. A screen with a footer always does. */
  aboveKeyboard?: boolean;
  children: ReactNode;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />;
}

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t("common.close")} onPress={goBack} />;
}

/** The frame of every screen: safe areas, top bar, banners, and one column that suits a tablet. */
export function Screen({
  title,
  start = <BackButton />,
  end,
  footer,
  aboveKeyboard = Boolean(footer),
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      enabled={aboveKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, paddingTop: top }}
    >
      <View className="min-h-16 w-full max-w-column flex-row items-center gap-2 self-center px-4 py-2">
        <View className="min-w-11 grow items-start">{start}</View>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="shrink text-center"
          >
            {title}
          </Text>
        )}
        <View className="min-w-11 grow items-end">{end}</View>
      </View>
      {isFocused && <Banners />}
      <View className="w-full max-w-column flex-1 self-center">{children}</View>
      {Boolean(footer) && (
        <View className="shrink bg-card" style={{ paddingBottom: bottom }}>
          <View className="w-full max-w-column shrink gap-2 self-center px-4 py-3">{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
