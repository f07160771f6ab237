import { z } from "zod";
import type { Vault } from "../device/device";

const storedSession = z.object({ token: z.string(), memberId: z.string() });
export type Session = z.infer<typeof storedSession>;

/** A vault that can't be read, as after a phone is restored from a backup, means signed out. */
export function readSession(vault: Vault): Promise<Session | null> {
  return vault
    .read()
    .then((secret) => (secret ? storedSession.parse(JSON.parse(secret)) : null))
    .catch(() => null);
}

export function writeSession(vault: Vault, session: Session): Promise<void> {
  return vault.write(JSON.stringify(session));
}
