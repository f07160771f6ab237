import { z } from "zod";
import { localeInput } from "../locales";
import { defineRoutes } from "../route";
import { id } from "../shapes";
import { emailAddress as email, mailedCode, newPassword, password } from "../text/credentials";

const challenge = z.object({ challengeId: id });
const session = z.object({ token: z.string() });

export const authRoutes = defineRoutes({
  signUp: {
    method: "post",
    path: "/auth/signup",
    summary: "Mail a code that confirms a new account",
    access: "anyone",
    body: z.object({ email, password: newPassword, locale: localeInput.optional() }),
    status: 202,
    response: challenge,
  },
  requestCode: {
    method: "post",
    path: "/auth/code",
    summary: "Mail a sign-in code",
    access: "anyone",
    body: z.object({ email, locale: localeInput.optional() }),
    status: 202,
    response: challenge,
  },
  verifyCode: {
    method: "post",
    path: "/auth/verify",
    summary: "Trade a mailed code for a session",
    access: "anyone",
    body: z.object({ challengeId: id, code: mailedCode, newPassword: newPassword.optional() }),
    response: session,
  },
  signIn: {
    method: "post",
    path: "/auth/signin",
    summary: "Trade a password for a session",
    access: "anyone",
    body: z.object({ email, password }),
    response: session,
  },
  signOut: {
    method: "post",
    path: "/auth/signout",
    summary: "End this session",
    access: "signedIn",
  },
});
