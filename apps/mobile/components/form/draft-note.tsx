import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DraftStatus } from "../../hooks/data/use-draft-form";
import { Notice } from "../ui/notice";
import { FieldError } from "./field-error";

export function DraftNote({ status }: { status: DraftStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === "none") return null;
  return status === "saved" ? (
    <Notice icon="check" message={t("draft.saved")} />
  ) : (
    <FieldError message={t("draft.failed")} />
  );
}
