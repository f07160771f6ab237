import {
  memberText,
  Refusal,
  textRules,
  type Author,
  type Item,
  type ItemType,
} from "@isego/contract";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { useCharter } from "../../hooks/account/use-charter";
import { useGuard } from "../../hooks/account/use-guard";
import { useDraftForm } from "../../hooks/data/use-draft-form";
import { useSubmitReport } from "../../hooks/jury/use-submit-report";
import { explainField } from "../../lib/explain";
import { haptics } from "../../lib/haptics";
import { reportFailure } from "../../runtime/report-failure";
import { closeSheet, openSheet } from "../../stores/overlay-store";
import { FieldError } from "../form/field-error";
import { TextField } from "../form/text-field";
import { NotLoaded } from "../layout/not-loaded";
import { SilenceRows } from "../member/silence-rows";
import { SheetHeading } from "../overlay/sheet-heading";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { ArticleChoice } from "./article-choice";

const schema = z.object({ articleCode: z.string().min(1), note: memberText(textRules.reportNote) });

function ReportSent({ author }: { author: Author | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeading title={t("report.sent")} hint={t("report.sentHint")} />
      {author && (
        <View>
          <SilenceRows member={author} />
        </View>
      )}
      <Button label={t("common.done")} onPress={closeSheet} />
    </>
  );
}

function ReportSheet({ type, item }: { type: ItemType; item: Item }): ReactNode {
  const { t } = useTranslation();
  const charter = useCharter();
  const report = useSubmitReport();
  const draft = useDraftForm({
    name: `report/${item.id}`,
    schema,
    blank: { articleCode: "", note: "" },
    isWorthKeeping: ({ note }) => note !== "",
  });
  const { control } = draft.form;
  const {
    field: { value: chosenCode, onChange: choose },
    fieldState,
  } = useController({ control, name: "articleCode" });

  const submit = draft.submit(
    (values, idempotencyKey) =>
      report.mutateAsync({ ...values, targetType: type, targetId: item.id, idempotencyKey }),
    () => {
      haptics.success();
      openSheet(<ReportSent author={item.author} />);
    },
    (made, { articleCode, note }) => made.articleCode === articleCode && made.note === note,
  );

  return (
    <>
      <SheetHeading title={t("report.title")} hint={t("report.hint")} />
      {!charter.data && <NotLoaded query={charter} />}
      {charter.data && (
        <ArticleChoice charter={charter.data} chosenCode={chosenCode} onChoose={choose} />
      )}
      <FieldError message={fieldState.error && t("report.chooseArticle")} />
      <TextField
        inSheet
        control={control}
        name="note"
        label={t("report.note")}
        placeholder={explainField("too_short", textRules.reportNote)}
        rule={textRules.reportNote}
      />
      <Notice icon="visibility-off" message={t("report.anonymous")} />
      <Button label={t("report.submit")} busy={report.isPending} onPress={submit} />
    </>
  );
}

/** Opens the Report sheet, or says why this member can't report this item. */
export function useOpenReport(): (type: ItemType, item: Item) => void {
  const guard = useGuard();
  return (type, item) =>
    guard("goodStanding", () => {
      if (item.reported) reportFailure(new Refusal("already_reported"));
      else openSheet(<ReportSheet type={type} item={item} />);
    });
}
