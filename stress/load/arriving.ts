import { randomUUID } from "node:crypto";
import { codeIn } from "@isego/dev/stand-ins/mailbox";
import { TEST_STORE } from "@isego/dev/stand-ins/test-store-shapes";
import { enrol } from "@isego/dev/testing/enrol";
import { retryingClient } from "./retrying-client";
import type { Member, Town } from "./town";

/** Takes a new account through the oath and a purchase, and gives it a phone to push to. */
async function settle(town: Town, token: string): Promise<Member> {
  const api = retryingClient(town.rig, town.figures, token);
  const charter = await api.getCharter();
  const { id } = await api.swearOath({ charterVersionId: charter.id, signedName: "A Citizen" });
  await api.setPushToken({ token: `ExpoPushToken[${id}]` });

  const receipt = randomUUID();
  await town.ledger.write(`${id} bought ${receipt}`, "lifetime", () =>
    api.claimEntitlement({ store: TEST_STORE, receipt }),
  );
  const member = { ...api, id };
  town.members.push(member);
  return member;
}

export async function addCitizen(town: Town): Promise<Member> {
  return settle(town, (await enrol(town.rig)).token);
}

/** The long way in, by the mailed code. */
export async function signUpCitizen(town: Town): Promise<Member> {
  const api = retryingClient(town.rig, town.figures);
  const email = `${randomUUID()}@example.org`;
  const challenge = await api.signUp({ email, password: "a long walk home" });
  const mail = town.rig.outside.received.mail.findLast(({ to }) => to === email);
  const { token } = await api.verifyCode({ ...challenge, code: codeIn(mail?.text) });
  return settle(town, token);
}
