import { authRoutes, parseInput, Refusal } from "@isego/contract";
import type { Services } from "@isego/services";
import { findViewer, requestCode, signOut, signUp, verifyCode } from "@isego/services/auth";
import { requestDeletion } from "@isego/services/deletion";
import type { Page } from "./show-page";
import type { Typed } from "./take-form";

/** Two forms: the first mails a code, and the second takes it. */
export interface CodeFlow {
  name: "signUp" | "signInByCode" | "resetPassword" | "deleteAccount";
  firstView: string;
  start(services: Services, typed: Typed): Promise<{ challengeId: string }>;
  finish(services: Services, typed: Typed): Promise<Page>;
}

const mailSignUpCode: CodeFlow["start"] = (services, typed) =>
  signUp(services, parseInput(authRoutes.signUp.body, typed));

const mailCode: CodeFlow["start"] = (services, typed) =>
  requestCode(services, parseInput(authRoutes.requestCode.body, typed));

function redeemCode(services: Services, typed: Typed): Promise<{ token: string }> {
  return verifyCode(services, parseInput(authRoutes.verifyCode.body, typed));
}

async function handOverSession(services: Services, typed: Typed): Promise<Page> {
  return { view: "signed-in", ...(await redeemCode(services, typed)) };
}

/** The session only proves whose account it is. Its token never leaves the server. */
async function scheduleDeletion(services: Services, typed: Typed): Promise<Page> {
  const { token } = await redeemCode(services, typed);
  const viewer = await findViewer(services, token);
  if (!viewer) throw new Refusal("invalid_code");

  const call = { ...services, viewer };
  await signOut(call);
  const deletion = await requestDeletion(call, { eraseContent: Boolean(typed.eraseContent) });
  const day = new Date(deletion.completesAt).toLocaleDateString(typed.locale, {
    dateStyle: "long",
    timeZone: "UTC",
  });
  return { view: "deletion-requested", day, eraseContent: deletion.eraseContent };
}

export const codeFlows: CodeFlow[] = [
  { name: "signUp", firstView: "sign-up", start: mailSignUpCode, finish: handOverSession },
  { name: "signInByCode", firstView: "ask-for-code", start: mailCode, finish: handOverSession },
  { name: "resetPassword", firstView: "ask-for-code", start: mailCode, finish: handOverSession },
  { name: "deleteAccount", firstView: "delete-account", start: mailCode, finish: scheduleDeletion },
];
