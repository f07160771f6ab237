import { domainToUnicode } from "node:url";
import { invalidInput, type Locale } from "@isego/contract";
import {
  accounts,
  advisoryLock,
  members,
  transaction,
  type Database,
  type Queryable,
  type Transaction,
} from "@isego/database";
import { eq } from "drizzle-orm";
import { digest } from "../core/digest";

export interface Account {
  id: string;
  memberId: string;
  passwordHash: string;
  locale: Locale;
}

/** Some browsers send `münchen.de` as `xn--mnchen-3ya.de`. Both are one mailbox. */
export function canonicalAddress(email: string): string {
  const domainStart = email.indexOf("@") + 1;
  const domain = domainToUnicode(email.slice(domainStart));
  if (!domain) throw invalidInput({ email: "invalid" });
  return email.slice(0, domainStart) + domain;
}

export async function findAccount(db: Queryable, email: string): Promise<Account | undefined> {
  const [account] = await db
    .select({
      id: accounts.id,
      memberId: members.id,
      passwordHash: accounts.passwordHash,
      locale: members.locale,
    })
    .from(accounts)
    .innerJoin(members, eq(members.authId, accounts.id))
    .where(eq(accounts.email, email));
  return account;
}

/** A transaction that takes turns with all others about this email or network address. */
export function forAddress<Result>(
  db: Database,
  address: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return transaction(db, async (tx) => {
    await advisoryLock(tx, `address ${digest(address)}`);
    return work(tx);
  });
}
