import { zodResolver } from "@hookform/resolvers/zod";
import { routes, textRules, type Charter } from "@isego/contract";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSwearOath } from "../../hooks/account/use-charter";
import { useMe } from "../../hooks/account/use-me";
import { TextField } from "../form/text-field";
import { Button } from "../ui/button";
import { ChoiceRow } from "../ui/choice-row";
import { Notice } from "../ui/notice";

const schema = routes.swearOath.body.pick({ signedName: true });

export function OathForm({ charter, hasRead }: { charter: Charter; hasRead: boolean }): ReactNode {
  const { t } = useTranslation();
  const isFirstOath = useMe().displayName === "";
  const swear = useSwearOath();
  const [ticked, setTicked] = useState(false);
  const { control } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { signedName: "" },
    mode: "onTouched",
  });
  const signedName = useWatch({ control, name: "signedName" });
  const maySwear = hasRead && schema.safeParse({ signedName }).success;

  return (
    <>
      {!hasRead && <Notice icon="south" tone="accent-ink" message={t("oath.readOn")} />}
      <TextField
        control={control}
        name="signedName"
        label={t(isFirstOath ? "oath.name" : "oath.signature")}
        rule={textRules.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-36">
          <ChoiceRow
            role="checkbox"
            label={t("oath.swear")}
            checked={ticked && maySwear}
            disabled={!maySwear}
            onPress={() => setTicked(!ticked)}
          />
        </View>
        <View className="grow">
          <Button
            label={t("common.confirm")}
            busy={swear.isPending}
            disabled={!(ticked && maySwear)}
            onPress={() => swear.mutate({ charterVersionId: charter.id, signedName })}
          />
        </View>
      </View>
    </>
  );
}
