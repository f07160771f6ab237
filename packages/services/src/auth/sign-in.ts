import { Refusal, type CheckedInput } from "@isego/contract";
import type { Services } from "../core";
import { digest } from "../core/digest";
import { requireQuotaLeft, spendQuota } from "../quotas";
import { canonicalAddress, findAccount, forAddress } from "./addresses";
import { matchesPassword } from "./passwords";
import { openSession } from "./sessions";

export async function signIn(
  { db, clock }: Services,
  input: CheckedInput<"signIn">,
): Promise<{ token: string }> {
  const email = canonicalAddress(input.email);
  await requireQuotaLeft(db, "wrongPasswords", digest(email), clock.now());
  const checkedHash = (await findAccount(db, email))?.passwordHash;
  const matches = await matchesPassword(checkedHash, input.password);

  // The slow hash held no lock. Other guesses may have reached the limit since, or a reset have
  // changed the password, so both are looked at again.
  const token = await forAddress(db, email, async (tx) => {
    const now = clock.now();
    const account = await findAccount(tx, email);
    if (matches && account && account.passwordHash === checkedHash) {
      await requireQuotaLeft(tx, "wrongPasswords", digest(email), now);
      return openSession(tx, account.memberId, now);
    }
    await spendQuota(tx, "wrongPasswords", digest(email), now);
    return null;
  });
  if (!token) throw new Refusal("invalid_credentials");
  return { token };
}
