import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PendingBody } from "../../../../components/layout/not-loaded";
import { Screen } from "../../../../components/layout/screen";
import { SpaceLists } from "../../../../components/space/space-lists";
import { IconButton } from "../../../../components/ui/icon-button";
import { useGuard } from "../../../../hooks/account/use-guard";
import { useMe } from "../../../../hooks/account/use-me";
import { useFetched } from "../../../../hooks/data/use-entity";
import { useRouteId } from "../../../../hooks/use-route-id";
import { goTo } from "../../../../lib/navigation";
import { paths } from "../../../../lib/paths";
import { entities } from "../../../../runtime/entities";

export default function SpaceScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const guard = useGuard();
  const query = useFetched(entities.space, id);
  const isOrganiser = query.data?.organiser?.id === useMe().id;

  return (
    <Screen
      title={t("space.title")}
      end={
        isOrganiser && (
          <IconButton
            icon="edit"
            label={t("space.edit")}
            onPress={() => guard("goodStanding", () => goTo(paths.spacePage(id, "edit")))}
          />
        )
      }
    >
      {query.data ? <SpaceLists space={query.data} /> : <PendingBody query={query} />}
    </Screen>
  );
}
