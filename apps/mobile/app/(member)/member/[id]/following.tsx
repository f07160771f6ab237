import type { ReactNode } from "react";
import { FollowsScreen } from "../../../../components/member/follows-screen";

export default function Following(): ReactNode {
  return <FollowsScreen side="following" />;
}
