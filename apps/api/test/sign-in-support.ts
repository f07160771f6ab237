import { randomUUID } from "node:crypto";
import { codeIn } from "@isego/dev/stand-ins/mailbox";
import type { TestServer } from "@isego/dev/testing/test-server";

export const password = "a long walk home";

export const newEmail = () => `${randomUUID()}@example.org`;

/** Seven digits, so it never matches a generated code, even one that is not mailed. */
export const wrongCode = "0000000";

/** The steps of signing in, as someone with access to the mailbox takes them. */
export function signInSteps(server: TestServer) {
  const api = server.client();
  const lastMail = (email?: string) => server.services.mailer.read(email)[0];
  const lastCode = (email?: string) => codeIn(lastMail(email)?.text);

  async function startSignUp(email: string, chosen = password) {
    return { ...(await api.signUp({ email, password: chosen })), code: lastCode(email) };
  }

  async function askForCode(email: string) {
    return { ...(await api.requestCode({ email })), code: lastCode(email) };
  }

  async function newAccount(email = newEmail(), chosen = password) {
    const { token } = await api.verifyCode(await startSignUp(email, chosen));
    return { ...server.client(token), email, token };
  }

  return { api, lastMail, lastCode, startSignUp, askForCode, newAccount };
}
