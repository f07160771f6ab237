import { Refusal } from "./refusal";

/** Who may call a route. Each level includes the demands of those before it. */
export const accessLevels = ["anyone", "signedIn", "sworn", "goodStanding", "citizen"] as const;
export type Access = (typeof accessLevels)[number];

export interface Standing {
  sworn: boolean;
  /** Null unless a suspension is running. */
  suspendedUntil: Date | null;
  citizen: boolean;
}

/** Refuses a caller who falls short of `access`. No standing means no session. */
export function requireAccess(access: Access, standing: Standing | null): void {
  const demands = (level: Access): boolean =>
    accessLevels.indexOf(access) >= accessLevels.indexOf(level);

  if (!demands("signedIn")) return;
  if (!standing) throw new Refusal("unauthenticated");
  if (demands("sworn") && !standing.sworn) throw new Refusal("oath_required");
  if (demands("goodStanding") && standing.suspendedUntil) {
    throw new Refusal("suspended", { suspendedUntil: standing.suspendedUntil.toISOString() });
  }
  if (demands("citizen") && !standing.citizen) throw new Refusal("citizen_required");
}
