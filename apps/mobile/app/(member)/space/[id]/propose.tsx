import { proposalRules, textRules, type Proposal } from "@isego/contract";
import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormScreen } from "../../../../components/form/form-screen";
import { TextField } from "../../../../components/form/text-field";
import { PickSheet } from "../../../../components/overlay/pick-sheet";
import { OptionFields } from "../../../../components/proposal/option-fields";
import { proposalForm } from "../../../../components/proposal/proposal-form";
import { Notice } from "../../../../components/ui/notice";
import { PickerChip } from "../../../../components/ui/picker-chip";
import { Text } from "../../../../components/ui/text";
import { useDraftForm } from "../../../../hooks/data/use-draft-form";
import { useCreateProposal } from "../../../../hooks/spaces/use-space-actions";
import { useRouteId } from "../../../../hooks/use-route-id";
import { isSame } from "../../../../lib/is-same";
import { paths } from "../../../../lib/paths";
import { serverNow } from "../../../../stores/clock-store";
import { openSheet } from "../../../../stores/overlay-store";

const DAY = 24;
const durations = [1, ...[1, 3, 7, 14, 30, proposalRules.maxDays].map((days) => days * DAY)];

/** Rounded, because `closesAt` is computed on the phone and `createdAt` on the server. */
function getDurationHours({ closesAt, createdAt }: Proposal): number {
  return differenceInHours(closesAt, createdAt, { roundingMethod: "round" });
}

export default function Propose(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const create = useCreateProposal();
  const draft = useDraftForm({
    name: `proposal/${id}`,
    schema: proposalForm,
    blank: { title: "", body: "", options: ["", ""], hours: 7 * DAY },
  });
  const { control, setValue } = draft.form;
  const chosenHours = useWatch({ control, name: "hours" });
  const labelOf = (hours: number): string =>
    hours === 1 ? t("proposal.oneHour") : t("proposal.days", { count: hours / DAY });

  const submit = draft.submit(
    ({ hours, ...values }, idempotencyKey) =>
      create.mutateAsync({
        ...values,
        id,
        idempotencyKey,
        closesAt: addHours(serverNow(), hours).toISOString(),
      }),
    (proposal) => router.replace(paths.proposal(proposal.id)),
    (proposal, { title, body, options, hours }) =>
      proposal.title === title &&
      proposal.body === body &&
      isSame(proposal.options, options) &&
      getDurationHours(proposal) === hours,
  );

  return (
    <FormScreen
      title={t("proposal.create")}
      action={t("proposal.publish")}
      draft={draft}
      busy={create.isPending}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="title"
        label={t("proposal.titleField")}
        rule={textRules.proposalTitle}
      />
      <TextField
        control={control}
        name="body"
        label={t("proposal.bodyField")}
        rule={textRules.proposalBody}
      />
      <OptionFields form={draft.form} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="smallStrong" tone="ink-soft">
          {t("proposal.duration")}
        </Text>
        <PickerChip
          icon="schedule"
          label={t("proposal.duration")}
          value={labelOf(chosenHours)}
          onPress={() =>
            openSheet(
              <PickSheet
                title={t("proposal.duration")}
                values={durations}
                selected={chosenHours}
                labelOf={labelOf}
                onSelect={(hours) => setValue("hours", hours)}
              />,
            )
          }
        />
      </View>
      <Notice icon="lock-outline" message={t("proposal.final")} />
    </FormScreen>
  );
}
