import { Refusal, type CheckedInput } from "@isego/contract";
import { accounts, sessions, signInCodes, type Transaction } from "@isego/database";
import { eq } from "drizzle-orm";
import type { Services } from "../core";
import { digest } from "../core/digest";
import { requireQuotaLeft, spendQuota } from "../quotas";
import { findAccount, forAddress } from "./addresses";
import { codeRules, findChallenge, hashCode, isChallenge, type Challenge } from "./challenges";
import { createMember } from "./create-member";
import { hashPassword } from "./passwords";
import { openSession } from "./sessions";

/** Uses the code up if it is the right one, and counts the try if it is not. */
async function redeem(
  tx: Transaction,
  { challengeId, code }: CheckedInput<"verifyCode">,
  now: Date,
): Promise<boolean> {
  const challenge = await findChallenge(tx, challengeId, now);
  if (!challenge) return false;
  const { email, codeHash, wrongTries } = challenge;
  await requireQuotaLeft(tx, "wrongCodes", digest(email), now);
  if (wrongTries >= codeRules.wrongTries) return false;

  if (codeHash === hashCode(challengeId, code)) {
    await tx.delete(signInCodes).where(isChallenge(challengeId));
    return true;
  }
  await spendQuota(tx, "wrongCodes", digest(email), now);
  await tx
    .update(signInCodes)
    .set({ wrongTries: wrongTries + 1 })
    .where(isChallenge(challengeId));
  return false;
}

/** Makes the account, or shuts every older way into the one that exists. Gives the member's id. */
async function setPassword(
  tx: Transaction,
  { email, locale }: Challenge,
  passwordHash: string,
  now: Date,
): Promise<string> {
  await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  const account = await findAccount(tx, email);
  if (!account) return createMember(tx, { email, passwordHash, locale }, now);

  await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, account.id));
  await tx.delete(sessions).where(eq(sessions.memberId, account.memberId));
  return account.memberId;
}

/** The member whom a redeemed code lets in. Only a sign-up's code can make a new one. */
async function admit(
  tx: Transaction,
  challenge: Challenge,
  newPassword: string | undefined,
  now: Date,
): Promise<string | undefined> {
  const account = await findAccount(tx, challenge.email);
  if (!account && !challenge.passwordHash) return undefined;
  const passwordHash = newPassword ? await hashPassword(newPassword) : challenge.passwordHash;
  return passwordHash ? setPassword(tx, challenge, passwordHash, now) : account?.memberId;
}

export async function verifyCode(
  { db, clock }: Services,
  input: CheckedInput<"verifyCode">,
): Promise<{ token: string }> {
  const now = clock.now();
  const challenge = await findChallenge(db, input.challengeId, now);
  if (!challenge) throw new Refusal("invalid_code");

  const token = await forAddress(db, challenge.email, async (tx) => {
    if (!(await redeem(tx, input, now))) return null;
    const memberId = await admit(tx, challenge, input.newPassword, now);
    return memberId ? openSession(tx, memberId, now) : null;
  });
  // Refused only now, so that the wrong try has been committed.
  if (!token) throw new Refusal("invalid_code");
  return { token };
}
