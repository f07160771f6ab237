import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { FeatureRow } from "../ui/feature-row";

const steps = [
  { name: "report", icon: "outlined-flag" },
  { name: "draw", icon: "casino" },
  { name: "decide", icon: "gavel" },
] as const;

/** What a Visitor sees in place of an inbox. */
export function HowJuriesWork(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t("jury.how.title")}>
      {steps.map(({ name, icon }) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`jury.how.${name}.title`)}
          hint={t(`jury.how.${name}.hint`)}
        />
      ))}
      <Button label={t("upgrade.action")} onPress={() => goTo(paths.upgrade)} />
      <Button
        compact
        look="bare"
        label={t("settings.readCharter")}
        onPress={() => goTo(paths.charter)}
      />
    </Card>
  );
}
