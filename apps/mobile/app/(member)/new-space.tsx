import { routes, textRules } from "@isego/contract";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../components/form/form-screen";
import { TextField } from "../../components/form/text-field";
import { Notice } from "../../components/ui/notice";
import { useDraftForm } from "../../hooks/data/use-draft-form";
import { useCreateSpace } from "../../hooks/spaces/use-space-actions";
import { explain, isRefusal } from "../../lib/explain";
import { paths } from "../../lib/paths";

export default function NewSpace(): ReactNode {
  const { t } = useTranslation();
  const create = useCreateSpace();
  const draft = useDraftForm({
    name: "space",
    schema: routes.createSpace.body,
    blank: { name: "", description: "" },
  });
  const { control, setError } = draft.form;

  function onError(error: Error): void {
    if (isRefusal(error, "name_taken"))
      setError("name", { type: "server", message: explain(error) });
  }
  const submit = draft.submit(
    (values, idempotencyKey) => create.mutateAsync({ ...values, idempotencyKey }, { onError }),
    (space) => router.replace(paths.space(space.id)),
    (space, { name, description }) => space.name === name && space.description === description,
  );

  return (
    <FormScreen
      title={t("space.new")}
      action={t("space.create")}
      draft={draft}
      busy={create.isPending}
      onSubmit={submit}
    >
      <TextField control={control} name="name" label={t("space.name")} rule={textRules.spaceName} />
      <TextField
        control={control}
        name="description"
        label={t("space.description")}
        rule={textRules.spaceDescription}
      />
      <Notice icon="info-outline" message={t("space.createHint")} />
    </FormScreen>
  );
}
