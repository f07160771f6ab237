import type { Profile } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/data/use-action";
import { useSilence } from "../../hooks/members/use-member-actions";
import { Button } from "../ui/button";

const actions = {
  muted: { set: "mute", undo: "unmute" },
  blocked: { set: "block", undo: "unblock" },
} as const;
export type SilenceKind = keyof typeof actions;

/** Undoes a mute or a block, and after that offers to put it back. */
export function SilenceButton({ member, kind }: { member: Profile; kind: SilenceKind }): ReactNode {
  const { t } = useTranslation();
  const silence = useSilence();
  const action = actions[kind][member[kind] ? "undo" : "set"];
  const { run, isRunning } = useAction(() => silence(action, member));
  return (
    <Button
      compact
      look="quiet"
      label={t(`silence.short.${action}`)}
      spokenLabel={t(`silence.action.${action}`, { name: member.displayName })}
      busy={isRunning}
      onPress={run}
    />
  );
}
