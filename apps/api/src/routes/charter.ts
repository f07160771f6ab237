import type { charterRoutes } from "@isego/contract";
import { getCharter, swearOath } from "@isego/services/charter";
import type { Handlers } from "../http/bind-routes";

export const charterHandlers: Handlers<typeof charterRoutes> = { getCharter, swearOath };
