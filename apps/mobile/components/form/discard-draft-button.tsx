import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DraftStatus } from "../../hooks/data/use-draft-form";
import { askToConfirm } from "../overlay/confirm";
import { IconButton } from "../ui/icon-button";

export function DiscardDraftButton({
  draft,
}: {
  draft: { status: DraftStatus; discard(): void };
}): ReactNode {
  const { t } = useTranslation();
  if (draft.status === "none") return null;
  return (
    <IconButton
      icon="delete-outline"
      look="bare"
      label={t("draft.discard")}
      onPress={() =>
        askToConfirm({
          title: t("draft.discardTitle"),
          hint: t("draft.discardHint"),
          action: t("draft.discard"),
          danger: true,
          onConfirm: draft.discard,
        })
      }
    />
  );
}
