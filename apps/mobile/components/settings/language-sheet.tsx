import { locales } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLocale } from "../../hooks/account/use-locale";
import { chooseLanguage, languageNames } from "../../lib/language";
import { reportFailure } from "../../runtime/report-failure";
import { PickSheet } from "../overlay/pick-sheet";

export function LanguageSheet(): ReactNode {
  const { t } = useTranslation();
  return (
    <PickSheet
      title={t("settings.language")}
      values={locales}
      selected={useLocale()}
      labelOf={(locale) => languageNames[locale]}
      onSelect={(locale) => void chooseLanguage(locale).catch(reportFailure)}
    />
  );
}
