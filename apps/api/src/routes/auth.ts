import type { authRoutes } from "@isego/contract";
import { requestCode, signIn, signOut, signUp, verifyCode } from "@isego/services/auth";
import type { Handlers } from "../http/bind-routes";

export const authHandlers: Handlers<typeof authRoutes> = {
  signUp,
  requestCode,
  verifyCode,
  signIn,
  signOut,
};
