import { requireAccess, type Access } from "@isego/contract";
import { reportFailure } from "../../runtime/report-failure";
import { useMe } from "./use-me";

/** Gives the server's refusal ahead of time, before the member has written anything for it. */
export function useGuard(): (access: Access, proceed: () => void) => void {
  const { oathRequired, suspendedUntil, tier } = useMe();
  return (access, proceed) => {
    try {
      requireAccess(access, {
        sworn: !oathRequired,
        suspendedUntil: suspendedUntil ? new Date(suspendedUntil) : null,
        citizen: tier === "citizen",
      });
    } catch (refusal) {
      return reportFailure(refusal);
    }
    proceed();
  };
}
