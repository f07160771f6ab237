import { routes, textRules, type Space } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../../../components/form/form-screen";
import { TextField } from "../../../../components/form/text-field";
import { PendingBody } from "../../../../components/layout/not-loaded";
import { Screen } from "../../../../components/layout/screen";
import { useDraftForm } from "../../../../hooks/data/use-draft-form";
import { useFetched } from "../../../../hooks/data/use-entity";
import { useEditSpace } from "../../../../hooks/spaces/use-space-actions";
import { useRouteId } from "../../../../hooks/use-route-id";
import { goBack } from "../../../../lib/navigation";
import { entities } from "../../../../runtime/entities";

function DescriptionForm({ space: { id, description } }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const edit = useEditSpace();
  const draft = useDraftForm({
    name: `space/${id}`,
    schema: routes.editSpace.body,
    blank: { description },
  });

  return (
    <FormScreen
      title={t("space.edit")}
      action={t("common.save")}
      draft={draft}
      busy={edit.isPending}
      onSubmit={draft.submit((values) => edit.mutateAsync({ ...values, id }), goBack)}
    >
      <TextField
        control={draft.form.control}
        name="description"
        label={t("space.description")}
        rule={textRules.spaceDescription}
      />
    </FormScreen>
  );
}

export default function EditSpace(): ReactNode {
  const { t } = useTranslation();
  const query = useFetched(entities.space, useRouteId());
  return query.data ? (
    <DescriptionForm space={query.data} />
  ) : (
    <Screen title={t("space.edit")}>
      <PendingBody query={query} />
    </Screen>
  );
}
