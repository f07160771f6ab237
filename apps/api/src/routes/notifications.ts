import type { notificationRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const notificationHandlers: Partial<Handlers<typeof notificationRoutes>> = {};
