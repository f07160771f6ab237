import type { Author } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFetched } from "../../hooks/data/use-entity";
import { useSilence, type SilenceAction } from "../../hooks/members/use-member-actions";
import { entities } from "../../runtime/entities";
import { reportFailure } from "../../runtime/report-failure";
import { askToConfirm } from "../overlay/confirm";
import { SheetMenuRow } from "../ui/menu-row";

/** Mute and block, or their undoing, as rows of a sheet's menu. */
export function SilenceRows({ member }: { member: Author }): ReactNode {
  const { t } = useTranslation();
  const { data: profile } = useFetched(entities.profile, member.id);
  const silence = useSilence();
  const name = member.displayName;
  const act = (action: SilenceAction): void => void silence(action, member).catch(reportFailure);
  const muteAction = profile?.muted ? "unmute" : "mute";

  function confirmBlock(): void {
    askToConfirm({
      title: t("silence.blockTitle", { name }),
      hint: t("silence.blockHint"),
      action: t("silence.short.block"),
      danger: true,
      onConfirm: () => silence("block", member),
    });
  }

  return (
    <>
      <SheetMenuRow
        icon={profile?.muted ? "volume-up" : "volume-off"}
        label={t(`silence.action.${muteAction}`, { name })}
        onPress={() => act(muteAction)}
      />
      <SheetMenuRow
        icon="block"
        label={t(profile?.blocked ? "silence.action.unblock" : "silence.action.block", { name })}
        onPress={profile?.blocked ? () => act("unblock") : confirmBlock}
      />
    </>
  );
}
