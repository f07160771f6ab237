import type { ReactNode } from "react";
import { SilencedScreen } from "../../components/member/silenced-screen";

export default function Muted(): ReactNode {
  return <SilencedScreen kind="muted" />;
}
