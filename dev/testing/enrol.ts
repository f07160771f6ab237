import { randomUUID } from "node:crypto";
import { transaction } from "@isego/database";
import type { Services } from "@isego/services";
import { createMember, openSession } from "@isego/services/auth";

export interface Enrolled {
  id: string;
  email: string;
  token: string;
}

/** An unsworn member with a session, without the mailed code and the slow password hash. */
export function enrol({ db, clock }: Pick<Services, "db" | "clock">): Promise<Enrolled> {
  const email = `${randomUUID()}@example.org`;
  return transaction(db, async (tx) => {
    const id = await createMember(tx, { email, passwordHash: "", locale: "en" }, clock.now());
    return { id, email, token: await openSession(tx, id, clock.now()) };
  });
}
