import { routes, textRules } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../components/form/form-screen";
import { TextField } from "../../components/form/text-field";
import { useMe, useUpdateProfile } from "../../hooks/account/use-me";
import { useDraftForm } from "../../hooks/data/use-draft-form";
import { goBack } from "../../lib/navigation";

const schema = routes.updateMe.body.pick({ displayName: true, bio: true });

export default function EditProfile(): ReactNode {
  const { t } = useTranslation();
  const { displayName, bio } = useMe();
  const update = useUpdateProfile();
  const draft = useDraftForm({ name: "profile", schema, blank: { displayName, bio } });
  const { control } = draft.form;

  return (
    <FormScreen
      title={t("member.edit")}
      action={t("common.save")}
      draft={draft}
      busy={update.isPending}
      onSubmit={draft.submit((values) => update.mutateAsync(values), goBack)}
    >
      <TextField
        control={control}
        name="displayName"
        label={t("oath.name")}
        rule={textRules.displayName}
        autoCapitalize="words"
      />
      <TextField control={control} name="bio" label={t("member.bio")} rule={textRules.bio} />
    </FormScreen>
  );
}
