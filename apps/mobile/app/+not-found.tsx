import type { ReactNode } from "react";
import { Gone } from "../components/layout/not-loaded";
import { Screen } from "../components/layout/screen";

export default function NotFound(): ReactNode {
  return (
    <Screen>
      <Gone />
    </Screen>
  );
}
