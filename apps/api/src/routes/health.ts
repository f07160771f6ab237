import type { healthRoutes } from "@isego/contract";
import type { Handlers } from "../http/bind-routes";

export const healthHandlers: Handlers<typeof healthRoutes> = {
  checkHealth: () => Promise.resolve(),
  async checkReady({ db }) {
    await db.execute("select 1");
  },
};
