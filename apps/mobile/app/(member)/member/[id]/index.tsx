import type { Profile } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PendingBody } from "../../../../components/layout/not-loaded";
import { Screen } from "../../../../components/layout/screen";
import { ProfileLists } from "../../../../components/member/profile-lists";
import { SilenceRows } from "../../../../components/member/silence-rows";
import { IconButton } from "../../../../components/ui/icon-button";
import { SheetMenuRow } from "../../../../components/ui/menu-row";
import { useMe } from "../../../../hooks/account/use-me";
import { useFetched } from "../../../../hooks/data/use-entity";
import { useRouteId } from "../../../../hooks/use-route-id";
import { goTo } from "../../../../lib/navigation";
import { paths } from "../../../../lib/paths";
import { entities } from "../../../../runtime/entities";
import { openSheet } from "../../../../stores/overlay-store";

function MemberMenu({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SilenceRows member={member} />
      <SheetMenuRow
        icon="outlined-flag"
        danger
        label={t("report.action")}
        onPress={() => goTo(paths.memberPage(member.id, "report"))}
      />
    </View>
  );
}

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useFetched(entities.profile, id);
  const member = query.data;

  return (
    <Screen
      title={t("member.profile")}
      end={
        id === useMe().id ? (
          <IconButton
            icon="settings"
            label={t("settings.title")}
            onPress={() => goTo(paths.settings)}
          />
        ) : (
          member && (
            <IconButton
              icon="more-vert"
              label={t("member.menu")}
              onPress={() => openSheet(<MemberMenu member={member} />)}
            />
          )
        )
      }
    >
      {member ? <ProfileLists member={member} /> : <PendingBody query={query} />}
    </Screen>
  );
}
