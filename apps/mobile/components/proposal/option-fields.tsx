import { proposalRules, textRules } from "@isego/contract";
import type { ReactNode } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { FieldError } from "../form/field-error";
import { TextField } from "../form/text-field";
import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { proposalForm } from "./proposal-form";

/** The two to six options of a new Proposal. */
export function OptionFields({
  form,
}: {
  form: UseFormReturn<z.input<typeof proposalForm>, unknown, z.output<typeof proposalForm>>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const options = useWatch({ control, name: "options" });
  const { isSubmitted } = useFormState({ control });
  const setOptions = (next: string[]): void =>
    setValue("options", next, { shouldValidate: isSubmitted });
  const hasTwins =
    isSubmitted &&
    proposalForm.shape.options
      .safeParse(options)
      .error?.issues.every(({ message }) => message === "duplicate");

  return (
    <>
      {options.map((_, index) => (
        <View key={index} className="flex-row items-start">
          <View className="flex-1">
            <TextField
              control={control}
              name={`options.${index}`}
              label={t("proposal.option", { n: index + 1 })}
              rule={textRules.proposalOption}
            />
          </View>
          {options.length > proposalRules.minOptions && (
            <View className="mt-7">
              <IconButton
                icon="close"
                look="bare"
                label={t("proposal.removeOption", { n: index + 1 })}
                onPress={() => setOptions(options.filter((_option, other) => other !== index))}
              />
            </View>
          )}
        </View>
      ))}
      <FieldError message={hasTwins ? t("field.duplicate") : null} />
      {options.length < proposalRules.maxOptions && (
        <Button
          compact
          look="bare"
          icon="add"
          label={t("proposal.addOption")}
          onPress={() => setOptions([...options, ""])}
        />
      )}
    </>
  );
}
