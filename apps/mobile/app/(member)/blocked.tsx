import type { ReactNode } from "react";
import { SilencedScreen } from "../../components/member/silenced-screen";

export default function Blocked(): ReactNode {
  return <SilencedScreen kind="blocked" />;
}
