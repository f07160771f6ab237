import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CharterText } from "../../components/charter/charter-text";
import { NotLoaded } from "../../components/layout/not-loaded";
import { Screen } from "../../components/layout/screen";
import { ScrollBody } from "../../components/layout/scroll-body";
import { useCharter } from "../../hooks/account/use-charter";

export default function CharterScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCharter();
  return (
    <Screen title={t("charter.title")}>
      <ScrollBody>
        {query.data ? <CharterText charter={query.data} /> : <NotLoaded query={query} />}
      </ScrollBody>
    </Screen>
  );
}
