import { randomUUID } from "node:crypto";
import { defaultLocale, Refusal, type CheckedInput, type Locale } from "@isego/contract";
import { signInCodes } from "@isego/database";
import { addMinutes } from "date-fns/addMinutes";
import type { Services } from "../core";
import { digest } from "../core/digest";
import { refundQuota, requireQuotaLeft, spendQuota } from "../quotas";
import { canonicalAddress, findAccount, forAddress } from "./addresses";
import { codeRules, findChallenge, hashCode, isChallenge, newCode } from "./challenges";
import { writeCodeMail, type CodeMailKind } from "./code-mails";
import { hashPassword } from "./passwords";

interface CodeRequest {
  email: string;
  locale?: Locale;
  /** Null unless this is a sign-up. */
  passwordHash: string | null;
}

interface SentCode {
  challengeId: string;
}

function mailKind(signsUp: boolean, hasAccount: boolean): CodeMailKind {
  if (signsUp) return hasAccount ? "reset" : "signUp";
  return hasAccount ? "signIn" : "noAccount";
}

/** Known and unknown addresses take the very same steps. Only the mail's words differ. */
async function sendCode(
  { db, clock, log, mailer }: Services,
  { email, locale = defaultLocale, passwordHash }: CodeRequest,
): Promise<SentCode> {
  const now = clock.now();
  const challengeId = randomUUID();
  const code = newCode();

  const account = await forAddress(db, email, async (tx) => {
    await spendQuota(tx, "codesMailed", digest(email), now);
    await tx.insert(signInCodes).values({
      challengeHash: digest(challengeId),
      codeHash: hashCode(challengeId, code),
      email,
      passwordHash,
      locale,
      expiresAt: addMinutes(now, codeRules.minutes),
    });
    return findAccount(tx, email);
  });

  const kind = mailKind(passwordHash !== null, account !== undefined);
  try {
    await mailer.send({ to: email, ...writeCodeMail(kind, account?.locale ?? locale, code) });
  } catch (error) {
    await forAddress(db, email, async (tx) => {
      await tx.delete(signInCodes).where(isChallenge(challengeId));
      await refundQuota(tx, "codesMailed", digest(email), now);
    });
    if (error instanceof Refusal) throw error;
    log.error("mail failed", error);
    throw new Refusal("unavailable");
  }
  return { challengeId };
}

export async function signUp(services: Services, input: CheckedInput<"signUp">): Promise<SentCode> {
  const email = canonicalAddress(input.email);
  // A call past the limit is not worth a slow hash.
  await requireQuotaLeft(services.db, "codesMailed", digest(email), services.clock.now());
  const passwordHash = await hashPassword(input.password);
  return sendCode(services, { email, locale: input.locale, passwordHash });
}

export function requestCode(
  services: Services,
  { email, locale }: CheckedInput<"requestCode">,
): Promise<SentCode> {
  return sendCode(services, { email: canonicalAddress(email), locale, passwordHash: null });
}

/** Mails a new code that does what an earlier one would. Null once that one has expired. */
export async function resendCode(
  services: Services,
  challengeId: string,
): Promise<SentCode | null> {
  const challenge = await findChallenge(services.db, challengeId, services.clock.now());
  return challenge ? sendCode(services, challenge) : null;
}
