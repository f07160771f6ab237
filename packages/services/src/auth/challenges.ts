import { randomInt } from "node:crypto";
import { signInCodes, type Queryable } from "@isego/database";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { digest } from "../core/digest";

/** A mailed code that waits for its answer. */
export type Challenge = typeof signInCodes.$inferSelect;

export const codeRules = { digits: 6, minutes: 10, wrongTries: 5 } as const;

export function newCode(): string {
  return String(randomInt(10 ** codeRules.digits)).padStart(codeRules.digits, "0");
}

export function hashCode(challengeId: string, code: string): string {
  return digest(`${challengeId} ${code}`);
}

export function isChallenge(challengeId: string): SQL {
  return eq(signInCodes.challengeHash, digest(challengeId));
}

export async function findChallenge(
  db: Queryable,
  challengeId: string,
  now: Date,
): Promise<Challenge | undefined> {
  const [challenge] = await db
    .select()
    .from(signInCodes)
    .where(and(isChallenge(challengeId), gt(signInCodes.expiresAt, now)));
  return challenge;
}
