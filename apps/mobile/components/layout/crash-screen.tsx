import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ThemeProvider } from "../../providers/theme-provider";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <View className="flex-1 justify-center bg-canvas">
        <EmptyState
          icon="error-outline"
          title={t("failure.crashTitle")}
          hint={t("failure.crashHint")}
        >
          <Button compact label={t("common.retry")} onPress={() => void retry()} />
        </EmptyState>
      </View>
    </ThemeProvider>
  );
}
