import type { authRoutes } from "@isego/contract";
import { signOut } from "@isego/services/auth";
import type { Handlers } from "../http/bind-routes";

export const authHandlers: Partial<Handlers<typeof authRoutes>> = { signOut };
