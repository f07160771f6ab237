import type { ReactNode } from "react";
import { FollowsScreen } from "../../../../components/member/follows-screen";

export default function Followers(): ReactNode {
  return <FollowsScreen side="followers" />;
}
