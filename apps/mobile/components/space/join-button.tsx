import type { Space } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSetJoined } from "../../hooks/spaces/use-space-actions";
import { Button } from "../ui/button";

export function JoinButton({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const setJoined = useSetJoined();
  const label = t(space.joined ? "space.leave" : "space.join");
  return (
    <Button
      compact
      look={space.joined ? "quiet" : "primary"}
      label={label}
      spokenLabel={`${label}: ${space.name}`}
      onPress={() => setJoined(space, !space.joined)}
    />
  );
}
