import { hash, verify } from "@node-rs/argon2";

// OWASP's setting for Argon2id, which is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether they type "é" as one code point or two.
const normalised = (password: string): string => password.normalize("NFC");

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password), COST);
}

/** Takes as long without a hash as with one, so its time tells nobody who has an account. */
export async function matchesPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
