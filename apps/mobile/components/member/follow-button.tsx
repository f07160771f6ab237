import type { Profile } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../hooks/account/use-me";
import { useSetFollowing } from "../../hooks/members/use-member-actions";
import { Button } from "../ui/button";

export function FollowButton({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const setFollowing = useSetFollowing();
  if (member.id === me.id || member.blocked) return null;

  const label = t(member.following ? "member.unfollow" : "member.follow");
  return (
    <Button
      compact
      look={member.following ? "quiet" : "primary"}
      label={label}
      spokenLabel={`${label}: ${member.displayName}`}
      onPress={() => setFollowing(member, !member.following)}
    />
  );
}
