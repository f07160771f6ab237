import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAction } from "../../hooks/data/use-action";
import { closeSheet, openSheet } from "../../stores/overlay-store";
import { Button } from "../ui/button";
import { SheetHeading } from "./sheet-heading";

interface Question {
  title: string;
  hint: string;
  action: string;
  danger?: boolean;
  /** The sheet stays open until this succeeds. */
  onConfirm(): Promise<unknown> | void;
}

function ConfirmSheet({ title, hint, action, danger, onConfirm }: Question): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useAction(onConfirm);
  return (
    <>
      <SheetHeading title={title} hint={hint} />
      <View className="gap-2">
        <Button
          label={action}
          look={danger ? "danger" : "primary"}
          busy={isRunning}
          onPress={() => run(closeSheet)}
        />
        <Button label={t("common.cancel")} look="quiet" onPress={closeSheet} />
      </View>
    </>
  );
}

export function askToConfirm(question: Question): void {
  openSheet(<ConfirmSheet {...question} />);
}
