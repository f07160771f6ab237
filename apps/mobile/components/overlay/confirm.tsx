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
  /** Follows the success, unless the member has left the sheet by then. */
  onDone?(): void;
}

function ConfirmSheet({ title, hint, action, danger, onConfirm, onDone }: Question): ReactNode {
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
          onPress={() =>
            run(() => {
              closeSheet();
              onDone?.();
            })
          }
        />
        <Button label={t("common.cancel")} look="quiet" disabled={isRunning} onPress={closeSheet} />
      </View>
    </>
  );
}

export function askToConfirm(question: Question): void {
  openSheet(<ConfirmSheet {...question} />);
}
