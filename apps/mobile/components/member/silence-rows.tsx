import type { Author } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/data/use-action";
import { useFetched } from "../../hooks/data/use-entity";
import { useSilence, type SilenceAction } from "../../hooks/members/use-member-actions";
import { entities } from "../../runtime/entities";
import { closeSheet } from "../../stores/overlay-store";
import { askToConfirm } from "../overlay/confirm";
import { MenuRow } from "../ui/menu-row";

const iconsByAction = { mute: "volume-off", unmute: "volume-up", unblock: "block" } as const;

interface SilenceActionRowProps {
  silenceAction: Exclude<SilenceAction, "block">;
  member: Author;
}

/** Shows a spinner during the request, and closes the sheet when it succeeds. */
function SilenceActionRow({ silenceAction, member }: SilenceActionRowProps): ReactNode {
  const { t } = useTranslation();
  const applySilence = useSilence();
  const { run, isRunning } = useAction(() => applySilence(silenceAction, member));
  return (
    <MenuRow
      icon={iconsByAction[silenceAction]}
      label={t(`silence.action.${silenceAction}`, { name: member.displayName })}
      busy={isRunning}
      onPress={() => run(closeSheet)}
    />
  );
}

/** Mute and block, or their undoing, as rows of a sheet's menu. */
export function SilenceRows({ member }: { member: Author }): ReactNode {
  const { t } = useTranslation();
  const { data: profile } = useFetched(entities.profile, member.id);
  const applySilence = useSilence();
  const name = member.displayName;

  function confirmBlock(): void {
    askToConfirm({
      title: t("silence.blockTitle", { name }),
      hint: t("silence.blockHint"),
      action: t("silence.short.block"),
      danger: true,
      onConfirm: () => applySilence("block", member),
    });
  }

  return (
    <>
      <SilenceActionRow silenceAction={profile?.muted ? "unmute" : "mute"} member={member} />
      {profile?.blocked ? (
        <SilenceActionRow silenceAction="unblock" member={member} />
      ) : (
        <MenuRow icon="block" label={t("silence.action.block", { name })} onPress={confirmBlock} />
      )}
    </>
  );
}
