import { z } from "zod";

/** The server's own web pages. Each takes `?locale=`. */
export const hostedPages = {
  signUp: "/account/sign-up",
  signIn: "/account/sign-in",
  signInByCode: "/account/code",
  resetPassword: "/account/password",
  deleteAccount: "/account/delete",
  privacy: "/privacy",
  terms: "/terms",
  contact: "/contact",
} as const;

/** The page behind a shared link. It opens `isego://post/<id>`. */
export function sharedPostPath(postId: string): string {
  return `/p/${postId}`;
}

/** What a sign-in page posts, as JSON, to the app that opened it. */
export const signedInMessage = z.object({ type: z.literal("signedIn"), token: z.string() });
