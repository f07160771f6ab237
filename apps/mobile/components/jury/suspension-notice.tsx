import { Refusal } from "@isego/contract";
import type { ReactNode } from "react";
import { useMe } from "../../hooks/account/use-me";
import { explain } from "../../lib/explain";
import { Notice } from "../ui/notice";

/** Says when the member's suspension ends, for as long as it runs. */
export function SuspensionNotice(): ReactNode {
  const { suspendedUntil } = useMe();
  if (!suspendedUntil) return null;
  return (
    <Notice
      pinned
      icon="gavel"
      tone="caution"
      message={explain(new Refusal("suspended", { suspendedUntil }))}
    />
  );
}
